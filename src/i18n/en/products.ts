export const products = {
  add: 'Add product',
  newTitle: 'New product',
  editTitle: 'Edit product',
  name: 'Name',
  description: 'Description',
  category: 'Category',
  code: 'Product code',
  codeHint: 'Optional. Price lists are matched by it.',
  packSize: 'Pack size',
  unit: 'Unit',
  packHint: 'What one pack holds, so buyers can compare by kg, litre or piece.',
  price: 'Price',
  currency: 'Currency',
  stock: 'Stock',
  stockHint: 'In packs. Accepting a request lowers it.',
  buyersSee: 'Buyers see',
  saveDraft: 'Save draft',
  saveAsDraft: 'Save as draft',
  publish: 'Publish',
  published: 'Published',
  draft: 'Draft',
  draftSaved: 'Draft saved',
  delete: 'Delete product',
  deleteTitle: 'Delete “{{name}}”?',
  deleteBody:
    'Its photos and price history go too. Pending requests for it can’t be accepted.',
  deleted: 'Product deleted',
  gone: 'This product has been deleted',
  upgrade: {
    title: 'Upgrade to add more products',
    confirm: 'See plans',
  },
  photos: {
    title: 'Photos ({{count}} of {{max}})',
    camera: 'Camera',
    gallery: 'Gallery',
    remove: 'Remove photo {{number}}',
    makeCover: 'Make photo {{number}} the cover',
    cover: 'Cover',
    uploading: 'Uploading',
    retry: 'Retry upload',
    unavailable: 'Photos aren’t available in this version of the app.',
    refused: {
      camera:
        'Caserito isn’t allowed to use the camera. Allow it in the settings.',
      gallery:
        'Caserito isn’t allowed to open your photos. Allow it in the settings.',
    },
    noCamera: 'This device has no camera. Choose from the gallery.',
    unreadable: 'That file isn’t a picture we can read. Choose a JPEG or PNG.',
    cropTitle: 'Crop the photo',
    cropConfirm: 'Use photo',
  },
  restock: {
    title: 'Restock',
    added: 'Packs to add',
    result: 'Stock goes from {{from}} to {{to}}.',
    confirm: 'Add to stock',
    done: 'Restocked {{name}}',
  },
  refusals: {
    catalogFull:
      'Your plan holds {{limit}} products, drafts included. Upgrade, or delete one.',
    publishedFull:
      'Your plan publishes up to {{limit}} products and has room for {{room}} more. Upgrade, or unpublish others.',
    stockMoved:
      'Stock went from {{seen}} to {{stock}} while you were editing. Check the number and save again.',
    photoTooLarge: 'That photo is over {{megabytes}} MB. Choose a smaller one.',
    uploadFailed:
      'A photo didn’t upload. Everything you entered is still here.',
    uploadsUnfinished:
      'A photo isn’t uploaded yet. Wait for it, retry it or remove it.',
  },
};
