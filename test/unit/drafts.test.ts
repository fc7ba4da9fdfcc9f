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

test('a whole draft keeps its days when the suggested ones have moved on', () => {
  const suggested = {pct: '', first: '2027-03-10', last: '2027-03-16'};
  const typed = {...suggested, pct: '30', first: '2027-03-15'};
  const nextDay = {pct: '', first: '2027-03-11', last: '2027-03-17'};
  expect(withDraft(nextDay, draftOf(suggested, typed, true))).toEqual(typed);
  expect(withDraft(nextDay, draftOf(suggested, suggested, true))).toEqual(
    nextDay,
  );
});
