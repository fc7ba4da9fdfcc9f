import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_PHOTO_BYTES} from '../../../models/products/mediaStore';
import {reason} from '../../../models/refusal';
import {MINUTE} from '../../../models/time';
import {useAccount} from '../../context/accountContext';
import {useFormat} from '../../context/localeContext';
import {useServices} from '../../context/servicesContext';
import type {PhotoOrigin, PickedPhoto} from '../../ports/photos';
import {inTime} from '../../services/failure.service';

const UPLOAD_TIMEOUT_MS = MINUTE;
const TOO_LARGE = reason('products.refusals.photoTooLarge', {
  megabytes: MAX_PHOTO_BYTES / 2 ** 20,
});

interface Upload {
  photo: PickedPhoto;
  failed: boolean;
}

/** Picks photos and uploads each at once, so that saving has nothing to wait for. */
export function usePhotoUploads(onUploaded: (key: string) => void) {
  const {t} = useTranslation();
  const format = useFormat();
  const {media, photos} = useServices();
  const ownerId = useAccount().id;
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [problem, setProblem] = useState<{
    text: string;
    needsPermission?: boolean;
  } | null>(null);

  const replace = (photo: PickedPhoto, ...next: Upload[]) =>
    setUploads(all => [...all.filter(each => each.photo !== photo), ...next]);

  async function upload(photo: PickedPhoto) {
    if (!media) {
      return;
    }
    replace(photo, {photo, failed: false});
    try {
      onUploaded(
        await inTime(media.put({...photo, ownerId}), UPLOAD_TIMEOUT_MS),
      );
      replace(photo);
    } catch {
      replace(photo, {photo, failed: true});
    }
  }

  async function pick(origin: PhotoOrigin) {
    setProblem(null);
    const outcome = await photos.pick(origin, {
      title: t('products.photos.cropTitle'),
      confirm: t('products.photos.cropConfirm'),
      cancel: t('common.cancel'),
    });
    if (outcome.status === 'picked') {
      return outcome.photo.bytes > MAX_PHOTO_BYTES
        ? setProblem({text: format.reason(TOO_LARGE)})
        : upload(outcome.photo);
    }
    if (outcome.status === 'refused') {
      setProblem({
        text: t(`products.photos.refused.${origin}`),
        needsPermission: true,
      });
    } else if (outcome.status !== 'cancelled') {
      setProblem({text: t(`products.photos.${outcome.status}`)});
    }
  }

  return {
    uploads,
    problem,
    pick,
    abandon: (photo: PickedPhoto) => replace(photo),
    retry: () =>
      uploads.filter(({failed}) => failed).forEach(({photo}) => upload(photo)),
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
