import { assignField, guessMatching } from '../columns';
import { recognizeHeader } from '../headers';
import { parseCsv } from '../table';
import { guessFields } from './previewHelpers';

test.each([
  ['name', ['Name', 'Item Name', 'item_name', 'ProductName', 'Title', 'Contents', 'Entry Name']],
  ['quantity', ['Qty', 'QTY.', 'Quantity (pcs)', 'Count', 'Qty on hand', '# of items', 'Quantité']],
  ['quantity', ['UnitsInStock', 'Inventory Count', 'Quantity in box', 'Quantity (total)']],
  ['container', ['Box', 'Box #', 'Box No.', 'Bin', 'Label ID', 'container_label', 'Box/Bin']],
  ['area', ['Room', 'Area', 'Zone', 'Room / Area']],
  ['location', ['Location', 'Where', 'Where?', 'Storage Location', 'HB.location']],
  ['tags', ['Tags', 'Category', 'HB.labels', 'Keywords']],
  ['notes', ['Notes', 'Comments', 'Asset Notes']],
  ['value', ['Value', 'Price ($)', 'Unit Price', 'Estimated Value', 'Purchase Cost', 'price_eur']],
  [undefined, ['Minimum Quantity', 'Min Qty', 'Item Number', 'Item #', 'Asset Tag', 'Total Value']],
  [undefined, ['Quantity (min)', 'Qty (sold)', 'Price (total)']],
  [undefined, ['First Name', 'Model Notes', 'Box Size', 'Unit of Measure', 'HB.sold_price', '']],
])('recognizes headers of the field %s', (field, headers) => {
  expect(headers.filter((header) => recognizeHeader(header) !== field)).toEqual([]);
});

test.each([
  [
    'Homebox',
    'HB.import_ref,HB.location,HB.tags,HB.name,HB.quantity,HB.description,HB.notes,HB.purchase_price,HB.sold_notes\n,Attic,a,Fan,1,d,n,5,s',
    {
      'HB.location': 'location',
      'HB.tags': 'tags',
      'HB.name': 'name',
      'HB.quantity': 'quantity',
      'HB.description': 'notes',
      'HB.notes': 'notes',
      'HB.purchase_price': 'value',
    },
  ],
  [
    'Sortly',
    'Entry Name,Item Group Name,Quantity,Unit,Min Level,Value,Price,Primary Folder,Subfolder-level1\nTape,,3,rolls,1,6,2,Garage,Bin 4',
    {
      'Entry Name': 'name',
      Quantity: 'quantity',
      Price: 'value',
      'Primary Folder': 'location',
      'Subfolder-level1': 'location',
    },
  ],
  [
    'Shelf',
    'title,description,kit,category,tags,location,valuation,assetModel,quantity,minQuantity,unitOfMeasure\nTripod,d,Video,c,t,Studio,80,m,2,1,pcs',
    {
      title: 'name',
      description: 'notes',
      kit: 'container',
      category: 'tags',
      tags: 'tags',
      location: 'location',
      valuation: 'value',
      quantity: 'quantity',
    },
  ],
  [
    'Snipe-IT',
    'Company,Asset Tag,Model,Asset Name,Category,Default Location,Location,Purchase Cost,Notes\nAcme,A-7,X200,Spare laptop,Laptops,HQ,Office,900,n',
    {
      'Asset Name': 'name',
      Category: 'tags',
      Location: 'location',
      'Purchase Cost': 'value',
      Notes: 'notes',
    },
  ],
])('matches the columns of a %s export', async (_, text, fields) => {
  expect(await guessFields(text)).toEqual(fields);
});

test.each([
  ['Dutch', 'Omschrijving;Aantal;Kamer;Doos;Categorie;Opmerkingen;Waarde'],
  ['French', 'Désignation;Qté;Pièce;N° carton;Catégorie;Remarques;Prix unitaire'],
  ['German', 'Gegenstand;Stk.;Raum;Karton-Nr.;Kategorie;Anmerkung;Preis in EUR'],
  ['Italian', 'Descrizione;Quantità;Stanza;Scatola;Categoria;Note;Prezzo'],
  ['Polish', 'Nazwa;Ilość;Pokój;Pudełko;Kategoria;Uwagi;Wartość'],
  ['Portuguese', 'Produto;Qtd;Cômodo;Caixa;Categoria;Observações;Preço'],
  ['Russian', 'Наименование;Кол-во;Комната;Коробка;Категория;Комментарий;Цена'],
  ['Spanish', 'Producto;Existencias;Habitación;Caja;Categoría;Descripción;Precio'],
])('matches the columns of a sheet in %s', async (_, header) => {
  const fields = await guessFields(`${header}\nLamp;2;Attic;B-1;Light;Old;5`);

  expect(Object.values(fields).join()).toBe('name,quantity,area,container,tags,notes,value');
});

test('reads a description as the name when no column names the item', async () => {
  expect(await guessFields('Item Number,Description\n7,Lamp')).toEqual({ Description: 'name' });
});

test('skips an "Item" column that holds row numbers', async () => {
  expect(await guessFields('Item,Description\n1,Lamp\n2,Rug')).toEqual({ Description: 'name' });
});

test('names items by their model when the name column is empty', async () => {
  expect(await guessFields('Asset Name,Model\n,X200')).toEqual({ Model: 'name' });
});

test('reads "Unit" as the storage unit unless it holds units of measure', async () => {
  expect(await guessFields('Item,Unit\nLamp,Garage')).toHaveProperty('Unit', 'unit');
  expect(await guessFields('Item,Unit\nRope,ft')).not.toHaveProperty('Unit');
});

test('reads "Amount" as the quantity only above whole numbers', async () => {
  expect(await guessFields('Item,Amount\nLamp,3')).toHaveProperty('Amount', 'quantity');
  expect(await guessFields('Item,Amount\nLamp,$3.50')).not.toHaveProperty('Amount');
});

test.each(['Item,Amount\nLamp,25.00', 'Item,Amount ($)\nLamp,25'])(
  'does not read the money in %p as the quantity',
  async (text) => {
    expect(await guessFields(text)).toEqual({ Item: 'name' });
  },
);

test('prefers the column with values among headers of one kind', async () => {
  expect(await guessFields('Name,Qty,Count\nLamp,,3')).toEqual({ Name: 'name', Count: 'quantity' });
});

test('reads "Location" beside an empty room column', async () => {
  expect(await guessFields('Name,Room,Location\nLamp,,Attic')).toHaveProperty(
    'Location',
    'location',
  );
});

test('moves a one-column field to the column that the user picks', async () => {
  const { columns } = guessMatching(await parseCsv('Name,Brand\nLamp,Ikea'));

  expect(assignField(columns, 1, 'name').map(({ field }) => field)).toEqual([undefined, 'name']);
});
