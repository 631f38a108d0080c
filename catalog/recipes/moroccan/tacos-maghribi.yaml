title: تاكوس مغربي
aliases: [طاكوس, طاكوس مغربي, طاكوس بالدجاج, تاكوس فرنسي, تاكوس جزائري, طاكوس بصوص فروماج, Moroccan Tacos, French Tacos]
about: لفافة مطاعم السناك في المغرب، تُطوى مستطيلة على الدجاج والبطاطس المقلية وصلصة الجبن ثم تُكبس.
course: main
serves: 4
minutes: {prep: 25, cook: 45}
equipment: [فرن]
picture: wrap golden square
steps:
- do: نقلّب أصابع البطاطس المجمدة بالزيت، ونخبزها في فرن مسخّن على 220 درجة 22 دقيقة.
  group: للحشوة
  add: [frozen-fries 400 g, vegetable-oil 1 tbsp]
  timer: 22
  skill: [bake]
  cue: تصير ذهبية مقرمشة.
- do: نتبّل الدجاج بالثوم والبابريكا والكمون والكركم والملح، ونشوّحه في الزيت على نار فوق المتوسطة 9 دقائق.
  add: [chicken-breast 500 g (مكعبات صغيرة), garlic 2 (مهروس), paprika 2 tsp, cumin 1 tsp, turmeric 0.5 tsp, salt 0.75 tsp, vegetable-oil 2 tbsp]
  timer: 9
  skill: [brown]
  cue: لا أثر للون الوردي حين نشق أكبر قطعة.
- do: نسخّن كريمة الطبخ على نار هادئة، ونذيب فيها جبن المثلثات وجبن الإمنتال مع التحريك 5 دقائق دون أن تغلي.
  group: لصلصة الجبن
  add: [cooking-cream 200 ml, triangle-cheese 4, emmental 80 g or gouda (مبشور)]
  timer: 5
  skill: [melt]
  cue: تصير صلصة ملساء ثقيلة.
- do: نخلط المايونيز بالهريسة الحارة، وندهن بهما وسط كل رغيف تورتيلا.
  group: للّف
  add: [mayonnaise 3 tbsp optional or vegan-mayonnaise, harissa 2 tsp, tortilla 4 (كبيرة جدًا)]
- do: نكوّم في الوسط الدجاج والبطاطس ونسقيهما بالصلصة، ونطوي الجانبين ثم الطرفين كالظرف حتى لا تبقى فتحة.
- do: نضع اللفائف والطية إلى أسفل في مقلاة على نار متوسطة، ونكبسها بقدر ثقيل دقيقتين لكل وجه.
  timer: 2
  skill: [toast]
  cue: يتحمص الوجهان وتنغلق الطية.
