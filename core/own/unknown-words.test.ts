import { unknownInSteps } from './unknown-words';

const unknown = (text: string, names = ['ملح']) =>
  unknownInSteps({ ingredients: names.map((name) => ({ name })), steps: [{ text }] });

test.each([
  ['صب عليه علبة خنفشار', ['خنفشار']],
  ['ثم ملعقتين كبيرتين من الخنفشار', ['الخنفشار']],
  ['نخلطه مع 200 غ خنفشار', ['خنفشار']],
  ['نضيف إليها الخنفشار ونقلب', ['الخنفشار']],
  ['حطي صوص الخنفشار', ['الخنفشار']],
  ['نقلب البصل والخنفشار', ['والخنفشار']],
  ['يقدم مع الخنفشار', ['الخنفشار']],
  ['ندهن الرغيف بالخنفشار', ['بالخنفشار']],
  ['ونمرغه في الخنفشار', ['الخنفشار']],
  ['add the zorblat', ['zorblat']],
  ['نضيف البصل والثوم ونقلب', []],
  ['نضيف صلصة وسترشير', []],
  ['نقلب بملعقة خشبية ونحفظه في علبة محكمة', []],
  ['نملأ الكوب ونغطيه', []],
  ['نضعه في طبق مزخرف', []],
])('%s puts in the unknown %j', (text, words) => expect(unknown(text)).toEqual(words));

test('a word that the list has is left to its row, where the cook can confirm it', () => {
  expect(unknown('نضيف الخنفشار', ['خنفشار مطحون'])).toEqual([]);
});
