title: مغات
aliases: [مغات السبوع, Moghat]
about: شراب دسم من جذور مطحونة، يُقدَّم للوالدة وضيوفها في سبوع المولود.
course: drink
serves: 4
minutes: {prep: 5, cook: 12}
picture: hot-drink golden
steps:
- do: نذيب السمن على نار هادئة، ونقلّب فيه السمسم إن أردناه دقيقتين.
  add: [sesame 2 tbsp optional, ghee 2 tbsp or coconut-oil]
  timer: 2
  skill: [toast]
  cue: يبدأ يصفرّ.
- do: نضيف المغات ونقلّبه دقيقتين.
  add: [moghat 4 tbsp]
  timer: 2
  cue: تفوح رائحته دون أن يغمق.
- do: نضيف السكر والماء بالتدريج مع الخفق، ونغليه بهدوء 7 دقائق.
  add: [sugar 5 tbsp, water 3.5 cup]
  timer: 7
  skill: [whisk]
  cue: يصير ثخينًا لزجًا.
- do: نصبه وننثر البندق وجوز الهند.
  add: [hazelnut 3 tbsp optional (مجروش), desiccated-coconut 1 tbsp]
