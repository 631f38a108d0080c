title: بتيتة چاب
aliases: [بتيتة جاب, كبة بتيتة, Potato Chap]
about: أقراص بطاطس عراقية محشوة باللحم، تحضر على سفرة رمضان بجانب شوربة العدس.
course: side
serves: 6
minutes: {prep: 40, cook: 55, wait: 30}
picture: fritters golden disc
steps:
- do: نسلق البطاطس بقشرها 30 دقيقة.
  add: [potato 1 kg]
  timer: 30
  cue: تدخلها السكين بسهولة.
- do: نقلّب اللحم مع البصل والبهارات والملح 12 دقيقة، ثم نضيف البقدونس.
  add: [minced-beef 300 g, onion 1 (مفروم), mixed-spice 1.5 tsp, salt 0.5 tsp, parsley 0.5]
  timer: 12
  cue: يجف اللحم ولا أثر للون الوردي.
- do: نقشّر البطاطس ونهرسها مع النشا والملح، ونبرّدها 30 دقيقة.
  add: [cornstarch 5 tbsp, salt 1 tsp]
  wait: 30
- do: نبسط قطعة في الكف ونحشوها، ثم نغلقها ونسوّيها قرصًا.
  skill: [stuff]
- do: نقلي الأقراص في زيت ساخن يبلغ نصفها 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [pan-fry]
  cue: تتكون قشرة ذهبية.
