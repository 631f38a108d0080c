title: أزكيف السوسي
aliases: [أسكيف, حساء الذرة الأمازيغي, Askif]
about: حساء الفجر في قرى سوس، من دقيق الذرة والماء وزيت الزيتون.
course: soup
serves: 4
minutes: {prep: 5, cook: 30}
picture: soup yellow
steps:
- do: نخفق دقيق الذرة في الماء البارد مع الملح.
  add: [cornmeal 110 g, water 1.3 l, salt 1.25 tsp]
  skill: [whisk]
- do: نحرّكه على النار حتى يغلي، ثم نطهوه على نار هادئة 30 دقيقة.
  timer: 30
  skill: [simmer]
  cue: يصير ناعمًا بلا خشونة.
- do: نضيف الزعتر البري، ونقدمه وعليه زيت الزيتون.
  add: [dried-thyme 0.5 tsp, olive-oil 3 tbsp]
