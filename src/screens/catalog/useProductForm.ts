import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Unit} from '../../../models/products/pack';
import type {Product} from '../../../models/products/product';
import {
  detailsOfForm,
  productFormSchema,
  type ProductDetails,
} from '../../../models/products/schemas';
import {Refusal} from '../../../models/refusal';
import type {Supplier} from '../../../models/suppliers/supplier';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {useServices} from '../../context/servicesContext';
import {
  useAddProductMutation,
  useEditProductMutation,
  usePublishProductsMutation,
} from '../../features/products/productsApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useChanges} from '../../hooks/useChanges';
import {useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useRetryId} from '../../hooks/useRetryId';
import {movedStockOf} from '../../services/products.service';
import {usePhotoUploads} from './usePhotoUploads';

/** The editor's form. `product` is null for a new one. */
export function useProductForm(product: Product | null, supplier: Supplier) {
  const {t} = useTranslation();
  const format = useFormat();
  const {toast} = useOverlays();
  const {media} = useServices();
  const navigation = useAppNavigation();
  const retryId = useRetryId('product');
  const newId = useRef<string>(null);
  const [addProduct] = useAddProductMutation();
  const [editProduct] = useEditProductMutation();
  const [publishProducts] = usePublishProductsMutation();
  const changesOf = useChanges<ProductDetails>();
  const [opened, setOpened] = useState(product);

  async function saveEdits(
    before: Product,
    details: ProductDetails,
    status: Product['status'],
  ) {
    const changes = changesOf(before, details);
    // A price means nothing without its currency and pack, so they go together.
    const {price, currency, pack} = details;
    const repriced = ['price', 'currency', 'pack'].some(
      field => field in changes,
    );
    try {
      await editProduct({
        id: before.id,
        seenStock: before.stock,
        changes: {
          ...changes,
          ...(repriced && {price, currency, pack}),
          ...(status === 'draft' && {status}),
        },
      }).unwrap();
    } catch (error) {
      const stock = movedStockOf(error);
      if (stock !== null) {
        setOpened({...before, stock});
        form.set({
          stock: String(Math.max(0, stock + details.stock - before.stock)),
        });
      }
      throw error;
    }
    setOpened({...before, ...details});
    if (status === 'published' && product?.status !== status) {
      await publishProducts([before.id]).unwrap();
    }
  }

  const form = useForm({
    schema: productFormSchema,
    draftKey: `product/${product?.id ?? 'new'}`,
    initial: {
      name: opened?.name ?? '',
      description: opened?.description ?? '',
      category: opened?.category ?? supplier.category,
      code: opened?.code ?? '',
      packSize: format.editable(opened?.pack?.size ?? null),
      unit: (opened?.pack?.unit ?? '') as Unit | '',
      price: format.editable(opened?.price ?? null),
      currency: opened?.currency ?? supplier.priceCurrency,
      stock: format.editable(opened?.stock ?? null),
      photoKeys: opened?.photoKeys ?? [],
    },
    async save(valid, status: Product['status']): Promise<void> {
      if (photos.uploads.length > 0) {
        throw new Refusal('products.refusals.uploadsUnfinished');
      }
      const details = detailsOfForm(valid);
      // From here they may be on the product, even if the reply is lost.
      details.photoKeys.forEach(key => submittedKeys.current.add(key));
      if (opened) {
        await saveEdits(opened, details, status);
      } else {
        // Held, so that mending a typo before a retry doesn't make a second product.
        newId.current ??= retryId.idFor([details.name, details.pack]);
        await addProduct({
          ...details,
          id: newId.current,
          publish: status === 'published',
        }).unwrap();
        retryId.settle();
      }
      removePhotosBut(details.photoKeys);
      const done =
        status === 'draft' ? 'products.draftSaved' : 'products.published';
      toast({text: t(product?.status === status ? 'common.saved' : done)});
      navigation.goBack();
    },
  });

  const heldKeys = useRef(new Set(opened?.photoKeys));
  const submittedKeys = useRef(new Set(opened?.photoKeys));
  const photos = usePhotoUploads((key): void => {
    heldKeys.current.add(key);
    form.set(({photoKeys}) => ({photoKeys: [...photoKeys, key]}));
  });

  function removePhotosBut(kept: string[]) {
    const unused = [...heldKeys.current].filter(key => !kept.includes(key));
    Promise.allSettled(unused.map(key => media?.remove(key)));
  }

  function discard() {
    form.dropDraft();
    removePhotosBut([...submittedKeys.current]);
  }

  useLeaveGuard({...form, dropDraft: discard});
  return {form, photos, discard};
}
