title: كوسة بالبشاميل
aliases: [صينية كوسة باللحمة المفرومة, Egyptian Zucchini Bechamel]
about: حلقات كوسا مشوّحة ولحم معصّج تحت غطاء من البشاميل، من صواني الغداء القاهرية.
course: main
serves: 6
minutes: {prep: 20, cook: 65}
equipment: [فرن, صينية]
picture: tray-bake golden
steps:
- do: نشوّح الكوسا في الزيت مع الملح على نار عالية 10 دقائق ونرفعها.
  add: [zucchini 1 kg (حلقات), vegetable-oil 3 tbsp, salt 0.5 tsp]
  timer: 10
  skill: [saute]
  cue: تتحمر ويجف ماؤها.
- do: نعصّج اللحم مع البصل ومعجون الطماطم والملح والبهارات 12 دقيقة.
  add: [minced-beef 400 g, onion 1 (مفروم), tomato-paste 1 tbsp, salt 0.75 tsp, mixed-spice 1 tsp]
  timer: 12
  cue: لا أثر للون الوردي.
- do: نقلّب الدقيق في الزبدة، ونضيف الحليب والملح مع الخفق 8 دقائق.
  add: [flour 60 g or gluten-free-flour or rice-flour, butter 60 g or olive-oil, milk 3 cup or soy-milk, salt 0.75 tsp]
  timer: 8
  skill: [roux]
  cue: يثخن ويغلي.
- do: نضع اللحم بين طبقتين من الكوسا ونغطيها بالبشاميل، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 30 دقيقة.
  timer: 30
  skill: [layer, bake]
  cue: يتحمر الوجه.
