title: قرع عسلي بالبشاميل الحلو
aliases: [صينية قرع عسل, Egyptian Pumpkin Pudding]
about: حلوى الخريف في الإسكندرية والبحيرة، قرع محلّى تحت طبقة بيضاء محمّرة.
course: sweet
serves: 8
minutes: {prep: 20, cook: 65}
equipment: [فرن, صينية]
picture: tray-sweet orange square
steps:
- do: نطبخ القرع مع السكر والماء مغطى على نار هادئة 30 دقيقة.
  add: [pumpkin 1.2 kg (مقشر ومقطع), sugar 180 g, water 0.25 cup]
  timer: 30
  skill: [simmer]
  cue: يلين في مائه.
- do: نصفيه ونحتفظ بشرابه، ونهرسه في الصينية مع الزبيب والبندق.
  add: [raisin 50 g, hazelnut 50 g optional]
  skill: [mash]
- do: نقلّب الدقيق في الزبدة، ونضيف الحليب ومغرفة من الشراب والفانيليا، ونخفق 8 دقائق.
  add: [flour 60 g or rice-flour, butter 60 g, milk 600 ml, vanilla 1 tsp]
  timer: 8
  skill: [roux]
  cue: يصير ثخينًا ناعمًا.
- do: نغطي به القرع ونخبزه في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يتبقع الوجه بالبني.
