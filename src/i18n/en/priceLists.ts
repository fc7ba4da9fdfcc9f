export const priceLists = {
  catalog: {
    add: 'Add',
    search: 'Search by name or code',
    filters: {
      all: 'All',
      draft: 'Drafts',
      low: 'Low stock',
      out: 'Out of stock',
    },
    usage: '{{used}} of {{limit}} products',
    upgrade: 'Upgrade',
    published: 'Published: {{name}}',
    restock: 'Restock {{name}}',
    empty: 'Your catalog is empty',
    emptyBody:
      'Add products one by one, or bring in the price list you already keep in Excel.',
    noMatch: 'No products here',
    showAll: 'Show all products',
  },
  import: {
    title: 'Import a price list',
    heading: 'Import a price list',
    lead: 'From your spreadsheet to your catalog',
    body: 'You’ll see every change before anything is saved.',
    files:
      'Excel (.xlsx), CSV or TSV, up to {{megabytes}} MB and {{rows}} rows.',
    needs:
      'It needs a column of names and one of prices. Codes, stock and categories are optional.',
    again:
      'Import it again whenever prices change. Nothing is duplicated, and photos stay.',
    choose: 'Choose a file',
    another: 'Choose another file',
    rows_one: '{{number}} row',
    rows_other: '{{number}} rows',
    sheet: 'Sheet',
    sheetHint:
      'This workbook has {{sheets}} lists. They’re imported one at a time.',
  },
  refusals: {
    fileTooLarge:
      'That file is over {{max}} MB. Remove its pictures, or save it as CSV.',
    unpacksTooLarge:
      'That workbook holds over {{max}} MB once unpacked. Save the price sheet alone, or as CSV.',
    tooManyRows:
      'That list has more than {{max}} rows. Split it into smaller files.',
    tooManyCells:
      'That workbook spans more than {{max}} cells. Copy the list alone into a new file.',
    tooMuchText:
      'That workbook has more than {{max}} characters. Split it into smaller files.',
    emptyFile: 'That file is empty.',
    pdf: 'That’s a PDF. Choose the spreadsheet it was made from, as .xlsx or CSV.',
    oldExcel:
      'That’s an old .xls file, or one with a password. In Excel, save it as .xlsx without a password.',
    notASpreadsheet:
      'That file isn’t a spreadsheet we can read, or it’s damaged. Save it as .xlsx or CSV.',
    unreadable:
      'That file couldn’t be opened. Download it to this phone and choose it again.',
    brokenQuotes:
      'Row {{row}} has a quotation mark (") out of place. Remove it, or save the list as .xlsx.',
    noHeader:
      'No header row was found. Put a row above the products that names the columns, such as “Name” and “Price”.',
    noProducts: 'That file has a header but no products under it.',
    needsStock: 'Enter the starting stock for the new products.',
    superseded:
      'A newer import took over from this one. Check the preview for what’s left.',
    nothingToExport: 'Your catalog is empty. Start from the template.',
    noRequests: 'There are no requests in that period.',
    tooManyRequests:
      'That period has more than {{requests}} requests or {{lines}} lines. Choose a shorter one.',
    notSaved:
      'The file couldn’t be saved. Free some space or choose another folder.',
  },
  bulk: {
    start: 'Select products',
    end: 'Stop selecting',
    selected_one: '{{number}} selected',
    selected_other: '{{number}} selected',
    selectAll: 'Select all',
    selectNone: 'Deselect all',
    publish: 'Publish',
    unpublish: 'Unpublish',
    remove: 'Delete',
    removeTitle_one: 'Delete {{number}} product?',
    removeTitle_other: 'Delete {{number}} products?',
    removeBody:
      'Photos and price history go too, and pending requests for a deleted product can’t be accepted. This can’t be undone.',
    done: {
      publish_one: '{{number}} product published',
      publish_other: '{{number}} products published',
      unpublish_one: '{{number}} product unpublished',
      unpublish_other: '{{number}} products unpublished',
      remove_one: '{{number}} product deleted',
      remove_other: '{{number}} products deleted',
    },
  },
  reprice: {
    title: 'Change prices',
    raise: 'Raise',
    lower: 'Lower',
    percent: 'Percentage',
    confirm_one: 'Change {{number}} price',
    confirm_other: 'Change {{number}} prices',
    keep: 'Keep these prices',
    done_one: '{{number}} price changed',
    done_other: '{{number}} prices changed',
    doneBefore_one:
      'Your last try already changed {{number}} price by this percentage. It won’t change twice.',
    doneBefore_other:
      'Your last try already changed {{number}} prices by this percentage. They won’t change twice.',
    unmoved_one:
      '{{number}} price stays: it would round to the same amount, or pass the limits for a price.',
    unmoved_other:
      '{{number}} prices stay: they would round to the same amount, or pass the limits for a price.',
  },
  skipped_one:
    '{{number}} product was sold, edited or deleted after the preview, and was left alone.',
  skipped_other:
    '{{number}} products were sold, edited or deleted after the preview, and were left alone.',
  fields: {
    name: 'Name',
    price: 'Price',
    code: 'Code',
    stock: 'Stock',
    currency: 'Currency',
    category: 'Category',
    packSize: 'Pack size',
    unit: 'Unit',
    variant: 'Variant',
    description: 'Description',
    published: 'Published',
  },
  questions: {
    lacking: 'What the file doesn’t say',
    currency: 'Prices are in',
    forAll: 'Use {{currency}} for existing products too',
    forAllHint_one: '{{number}} of them is priced in another currency now.',
    forAllHint_other: '{{number}} of them are priced in another currency now.',
    stock: 'Starting stock',
    stockHint:
      'For new products without a count. With 0, buyers can’t request them.',
    category: 'Category for new products',
    categoryHint: 'Used where the file names none that we know.',
    publish: 'Publish new products',
    publishHint: 'Otherwise they’re saved as drafts.',
    columns: 'Columns to read',
    noColumn: 'Don’t import',
    moreColumns: 'Choose more columns',
    needsColumns:
      'Choose the columns that hold the name and the selling price.',
    reading: 'Prices like “{{example}}” are read as {{value}}.',
    readAs: 'Read as {{value}}',
    next: 'Preview',
  },
  preview: {
    title: 'Preview',
    groups: {
      added: 'New',
      changed: 'Changed',
      unchanged: 'Unchanged',
      problems: 'Problems',
      notes: 'Notes',
    },
    row: 'Row {{row}}',
    adjust: 'Adjust',
    confirm_one: 'Import {{number}} product',
    confirm_other: 'Import {{number}} products',
    nothing: 'Nothing to import',
    upToDate: 'Your catalog is up to date with this file.',
    room_one: 'Your plan has room for {{number}} more product.',
    room_other: 'Your plan has room for {{number}} more products.',
    noRoom_one:
      'Your plan has room for {{room}} more, so the last new product is left out.',
    noRoom_other:
      'Your plan has room for {{room}} more, so the last {{number}} new products are left out.',
    beyondPlan: 'No room in your plan',
    check: 'Check this change',
    suspect_one:
      '{{number}} product gets an unrelated name, another currency, or a price at least {{factor}} times higher or lower.',
    suspect_other:
      '{{number}} products get an unrelated name, another currency, or a price at least {{factor}} times higher or lower.',
    suspectTitle: 'Is this right?',
    suspectConfirm: 'Yes, import',
    ownCurrency_one:
      '{{number}} product is in another currency and keeps it. Tap Adjust to change that.',
    ownCurrency_other:
      '{{number}} products are in another currency and keep it. Tap Adjust to change that.',
    leftOut_one: '{{number}} row has a problem and is left out.',
    leftOut_other: '{{number}} rows have problems and are left out.',
    priceRounded_one: '{{number}} price was rounded to two decimals.',
    priceRounded_other: '{{number}} prices were rounded to two decimals.',
    codeRepeated_one:
      '{{number}} row shares a code, and is matched by code and name.',
    codeRepeated_other:
      '{{number}} rows share a code, and are matched by code and name.',
  },
  remarks: {
    noName: 'It has a price but no name.',
    noPrice: 'It has no price.',
    priceUnreadable: '“{{value}}” isn’t a price.',
    priceOutOfRange: 'The price “{{value}}” isn’t between {{min}} and {{max}}.',
    currencyUnknown: '“{{value}}” isn’t a currency. Use a code such as USD.',
    currencyConflict: '“{{value}}” names two currencies.',
    nameTooLong: 'The name is over {{value}} characters.',
    codeTooLong: 'The code is over {{value}} characters.',
    extraCells:
      'It has more cells than the header. Put quotation marks around a value that holds the separator.',
    repeatsRow:
      'It repeats the product of row {{value}}, which is the one used.',
    matchesSeveral:
      'It isn’t clear which of your products this is. Give each one its own code or name.',
    priceRounded: 'The price {{value}} was rounded to two decimals.',
    stockAdjusted: 'Stock counts whole packs from zero: {{value}}.',
    stockUnreadable: '“{{value}}” isn’t a stock count, so it isn’t used.',
    codeDamaged:
      'Excel shortened the code to {{value}}, so the row is matched by name. Save the list as .xlsx to keep its codes.',
    codeRepeated:
      'The code {{value}} is repeated in the file, so the row is matched by code and name.',
    descriptionCut: 'The description was cut to {{value}} characters.',
    totalSkipped:
      'It looks like a total, tax or rate, and is passed over. If it’s a product, give it a code.',
    packUnclear:
      'The price may be for 1 {{value}} or another amount. Choose the pack size or stock column, or edit the product.',
    staysPublished:
      'It stays on sale: an import never unpublishes. Switch it off in Catalog.',
  },
  run: {
    title: 'Importing…',
    body: 'If it’s interrupted, import the same file again. Nothing is added twice.',
    progress: '{{done}} of {{total}}',
    done: 'Price list imported',
    unfinished:
      'The import may not have finished. Import the file again to see what’s left.',
    added: 'Products added',
    changed: 'Products updated',
    beyondPlan: 'Left out: no room in your plan',
    problems: 'Left out: rows with problems',
    toCatalog: 'View catalog',
    partly: 'Only part of the list fits your plan',
  },
  export: {
    title: 'Export',
    saved: 'Saved {{name}}',
    catalog: {
      title: 'Your catalog',
      body: 'Every product, drafts too. Edit it in Excel and import it back.',
      action: 'Export catalog',
      file: 'catalog',
    },
    requests: {
      title: 'Your requests',
      body: 'Those sent in a period, with one sheet of totals and one of products.',
      action: 'Export requests',
      file: 'requests',
    },
    template: {
      title: 'Empty template',
      body: 'A sheet with the right columns, to fill in and import.',
      action: 'Get the template',
      file: 'price-list',
    },
    periods: {
      week: '7 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      quarter: '90 days',
      year: '12 months',
    },
  },
  sheet: {
    yes: 'Yes',
    no: 'No',
    products: 'Products',
    requests: 'Requests',
    request: 'Request',
    date: 'Sent',
    buyer: 'Buyer',
    status: 'Status',
    quantity: 'Packs',
    discount: 'Discount included (%)',
    total: 'Total',
    localTotal: 'Total in local currency',
    localCurrency: 'Local currency',
    note: 'Buyer’s note',
    reason: 'Reason for rejecting',
  },
};
