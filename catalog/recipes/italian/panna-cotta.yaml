title: بانا كوتا
aliases: [باناكوتا بالفراولة, بنا كوتا, Panna Cotta]
about: حلوى من بيمونتي معناها الكريمة المطبوخة، وجودتها أن ترتجّ في الطبق.
course: sweet
serves: 6
minutes: {prep: 15, cook: 5, wait: 310}
equipment: [خلاط]
picture: pudding white dome
steps:
- do: ننثر الجيلاتين على الحليب البارد ونتركه 10 دقائق.
  add: [gelatine 8 g (حلال), milk 120 ml or coconut-milk]
  wait: 10
  skill: [soak]
- do: نسخن الكريمة والسكر والفانيليا 5 دقائق دون غليان، ثم نطفئ النار ونذيب فيها الجيلاتين.
  add: [whipping-cream 500 ml or coconut-cream, sugar 80 g, vanilla 1 tsp]
  timer: 5
  skill: [melt]
  cue: لا تبقى حبيبات على الملعقة.
- do: نصبها في قوالب صغيرة ونبرّدها 5 ساعات.
  wait: 300
  skill: [set]
- do: نطحن الفراولة مع سكر البودرة. نغمس القوالب لحظة في ماء ساخن ونقلبها ونسقيها بالصلصة.
  add: [strawberry 250 g, powdered-sugar 2 tbsp]
  skill: [blend]
