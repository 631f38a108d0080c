title: زيبولي بالكريمة
aliases: [حلقات الشو الإيطالية, Zeppole di San Giuseppe]
about: حلقات نابولي التي تُصنع لعيد الأب في مارس، وعلى كل منها كرزة.
course: sweet
serves: 8
minutes: {prep: 45, cook: 45, wait: 60}
equipment: [فرن, كيس حلواني]
picture: fried-sweet golden ring
steps:
- do: نخفق الصفار والسكر والنشا وبشر الليمون، ونضيف الحليب ونحرك على نار متوسطة 8 دقائق.
  group: للحشوة
  add: [egg-yolk 4, sugar 110 g, cornstarch 45 g, lemon-zest 1 tsp, milk 500 ml or soy-milk]
  timer: 8
  skill: [custard]
  cue: تثخن وتظهر فقاعة.
- do: نغطي سطحها ونبرّدها ساعة.
  wait: 60
- do: نغلي الماء والزبدة والملح، ونضيف الدقيق دفعة واحدة ونحرك دقيقتين.
  group: للعجين
  add: [water 250 ml, butter 80 g or vegan-butter, salt pinch, flour 150 g]
  timer: 2
  skill: [choux]
  cue: تتجمع كرة تترك غشاء في القاع.
- do: حين تفتر ندخل البيض واحدة واحدة حتى تتدلى من الملعقة، ونشكلها بقمع نجمي حلقات من دورين في صينية مبطنة بورق الزبدة.
  add: [egg 4, baking-paper 1]
- do: نخبزها في فرن مسخّن مسبقًا على 195 درجة 32 دقيقة دون فتح الفرن.
  timer: 32
  skill: [bake]
  cue: تنتفخ وتجف وتخف.
- do: نملأ وسطها بالحشوة بعد أن تبرد، ونزينها بالكرز وسكر البودرة.
  add: [sour-cherry 60 g (محفوظ في شرابه), powdered-sugar 1 tbsp]
