title: بانسيت فلبيني
aliases: [بانسيت بيهون, شعيرية فلبينية, Pancit Bihon]
about: شعيرية أعياد الميلاد في الفلبين، تُطهى في المرق حتى تشربه.
course: main
serves: 4
minutes: {prep: 20, cook: 16}
picture: noodles golden
steps:
- do: نشوّح البصل والثوم والدجاج في الزيت 6 دقائق.
  add: [onion 1 (شرائح), garlic 4, chicken-breast 300 g (شرائح), vegetable-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الجزر والملفوف والفاصوليا الخضراء ونقلّب 4 دقائق، ثم نرفع الكل.
  add: [carrot 1 (عيدان), cabbage 220 g (شرائط), green-bean 100 g (شرائح رفيعة)]
  timer: 4
  cue: تلين قليلًا.
- do: نغلي المرق وصلصة الصويا والفلفل الأسود، ونقلّب فيه شعيرية الأرز 5 دقائق.
  add: [chicken-stock 600 ml, soy-sauce 4 tbsp or coconut-aminos, black-pepper 0.5 tsp, rice-vermicelli 250 g]
  timer: 5
  cue: تتشرب المرق.
- do: نعيد الدجاج والخضار ونقدمه بالليمون الأخضر.
  add: [lime 2]
