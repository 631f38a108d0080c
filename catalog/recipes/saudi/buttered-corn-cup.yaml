title: ذرة بالزبدة
aliases: [كوب ذرة, ذرة الأكواب, ذرة المولات, ذرة بالجبن, Buttered Corn Cup]
about: حبوب ذرة ساخنة بالزبدة والليمون، كما تبيعها أكشاك الأسواق.
course: side
labels: [kids]
serves: 4
minutes: {prep: 5, cook: 8}
picture: beans yellow
steps:
- do: نسلق حبوب الذرة في ماء يغلي 5 دقائق ثم نصفيها.
  add: [corn 500 g (مجمدة), water]
  timer: 5
  skill: [boil]
  cue: تنتفخ الحبات وتسخن حتى قلبها.
- do: نعيدها إلى القدر مع الزبدة والملح، ونقلّب على نار هادئة دقيقتين.
  add: [butter 40 g or vegan-butter, salt 0.5 tsp]
  timer: 2
  cue: تلمع الحبات كلها.
- do: نوزعها في أكواب، ونضيف عصير الليمون والشطة والشيدر بحسب الرغبة.
  add: [lemon-juice 1 tbsp, chili-powder 0.25 tsp optional, cheddar 50 g optional (مبشور)]
