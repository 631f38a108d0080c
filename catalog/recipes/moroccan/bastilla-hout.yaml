title: بسطيلة السمك وفواكه البحر
aliases: [بسطيلة الحوت, Seafood Bastilla]
about: بسطيلة مالحة حارة من مدن الساحل، تتشرب شعيريتها شرمولة السمك والروبيان.
course: main
labels: [classic, guests]
serves: 8
minutes: {prep: 70, cook: 55, wait: 8}
equipment: [فرن, صينية مستديرة]
picture: pie golden
steps:
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون والهريسة لنحصل على الشرمولة.
  group: للحشوة
  add: [cilantro 1 (مفرومة), garlic 6 (مهروس), paprika 1 tbsp, cumin 2 tsp, salt 1.5 tsp, lemon-juice 4 tbsp, harissa 2 tsp]
- do: ننظف الروبيان والحبار، ونقطع الحبار حلقات والسمك مكعبات.
  add: [shrimp 400 g, squid 400 g, white-fish-fillet 500 g]
  skill: [clean-seafood]
- do: نشوّحها في زيت الزيتون مع نصف الشرمولة 8 دقائق، ثم نصفيها ونحتفظ بمائها.
  add: [olive-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يبيضّ السمك ويتورد الروبيان.
- do: ننقع شعيرية الأرز في ماء ساخن 8 دقائق، ثم نصفيها ونقصّها.
  add: [rice-vermicelli 200 g, water]
  wait: 8
- do: نقلّب الشعيرية والفطر مع باقي الشرمولة والماء المحفوظ 10 دقائق، ثم نخلطها بالسمك والزيتون وندعها تبرد.
  add: [mushroom 150 g (شرائح), green-olive 80 g (حلقات)]
  timer: 10
  cue: لا يبقى سائل في المقلاة.
- do: نفرش الصينية بورق البريك متدليًا مدهونًا بالزبدة ونضع الحشوة، ثم نطوي الأطراف ونغطي بالورق الباقي وندسّه.
  group: للتغليف
  add: [brik-pastry 12 or filo, butter 90 g or vegetable-oil 70 ml (ذائبة)]
  skill: [filo, seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 35 دقيقة، وننثر عليها الجبن قبيل إخراجها.
  add: [gouda 80 g optional (مبشور)]
  timer: 35
  skill: [bake]
  cue: تصير ذهبية مقرمشة.
