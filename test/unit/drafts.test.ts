import {draftOf, withDraft} from '../../src/features/drafts/formDraft';

test('a restored draft keeps what was typed, but not over a field that has changed since', () => {
  const opened = {name: 'Aroz', stock: '12', price: '4.00'};
  const draft = draftOf(opened, {...opened, name: 'Arroz', stock: '20'});
  expect(withDraft(opened, draft)).toEqual({
    name: 'Arroz',
    stock: '20',
    price: '4.00',
  });
  expect(withDraft({...opened, stock: '7', price: '5.00'}, draft)).toEqual({
    name: 'Arroz',
    stock: '7',
    price: '5.00',
  });
});
