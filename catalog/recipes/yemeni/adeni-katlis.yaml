title: كتلس عدني
aliases: [كاتلكس, كتلكس, Adeni Cutlets]
about: بطاطس محشوة باللحم المفروم، أخذت عدن اسمها من الكلمة الإنجليزية.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 40, cook: 45}
picture: cutlet golden oval
steps:
- do: نسلق البطاطس في ماء يغمرها 20 دقيقة، ونصفيها ونهرسها بالملح.
  add: [potato 800 g (مقشرة ومقطعة), water, salt 1 tsp]
  timer: 20
  skill: [boil, mash]
  cue: تنهرس بسهولة.
- do: نقلّب اللحم مع البصل والثوم والحوائج والملح 12 دقيقة.
  add: [minced-beef 250 g, onion 1 (مفروم), garlic 2, hawaij 1.5 tsp, salt 0.5 tsp]
  timer: 12
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: حين تبرد البطاطس نبسط قطعة منها في الكف، ونحشوها باللحم ونغلقها بيضاوية، ثم نغمسها في البيض المخفوق ثم البقسماط.
  add: [egg 2, breadcrumb 120 g or gluten-free-breadcrumb]
  skill: [stuff, bread-coat]
- do: نقليها في زيت غزير على 180 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية.
