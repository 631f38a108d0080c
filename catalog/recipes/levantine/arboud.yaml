title: عربود
aliases: [خبز الملة الأردني, Arbood]
about: خبز الرعاة بلا خميرة، يُدفن في رماد الجمر ويُخبز في البيت على حديد ثقيل.
course: bread
serves: 4
minutes: {prep: 15, cook: 30, wait: 20}
equipment: [مقلاة حديد]
picture: loaf brown disc
steps:
- do: نعجن الدقيق والملح بالماء عجينة متماسكة، ونريحها 20 دقيقة.
  add: [whole-wheat-flour 400 g, salt 1 tsp, water 250 ml]
  wait: 20
  skill: [knead]
- do: نبسطها قرصًا بسمك الإصبع.
- do: نخبزه في المقلاة مغطى على نار هادئة 15 دقيقة لكل وجه.
  timer: 15
  skill: [griddle]
  cue: يرنّ أجوف حين ننقره.
- do: نكسره ساخنًا ونغمسه في السمن.
  add: [ghee 3 tbsp optional]
