title: الدجاج المحمّر بالدغميرة
aliases: [دجاج الأعراس المغربي, دجاج محمر مغربي, Djaj Mhammar]
about: أول أطباق العرس المغربي، ودغميرته بصل يُطهى مع الكبد حتى يصير صلصة كثيفة.
course: main
labels: [classic, guests]
serves: 5
minutes: {prep: 35, cook: 115, wait: 240}
equipment: [فرن]
picture: roast golden
steps:
- do: ندهن الدجاجة من الداخل والخارج بالثوم والكزبرة الخضراء والبهارات والملح، ونتركها في الثلاجة 4 ساعات.
  add: [chicken 1.6 kg, garlic 6 (مهروس), cilantro 0.5 (مفرومة), ground-ginger 1 tbsp, turmeric 1 tsp, white-pepper 0.5 tsp, saffron pinch, salt 1.5 tsp]
  wait: 240
  skill: [marinate]
- do: نقلّب الدجاجة مع البصل والزيت والسمن في قدر على نار متوسطة 15 دقيقة.
  add: [onion 800 g (مفروم ناعمًا), vegetable-oil 5 tbsp, smen 1 tsp or olive-oil]
  timer: 15
  skill: [brown]
  cue: يطلق البصل ماءه.
- do: نضيف الكبدة والماء، ونغطي القدر ونطهو على نار هادئة 50 دقيقة مع قلب الدجاجة مرتين.
  add: [chicken-liver 100 g, water 200 ml]
  timer: 50
  skill: [braise]
  cue: تبلغ حرارة الفخذ 74 درجة.
- do: نرفع الدجاجة، ونهرس الكبدة في المرق ونضيف الليمون المخلل والزيتون، ونحرّك على نار متوسطة 30 دقيقة.
  add: [preserved-lemon 1 (شرائح), green-olive 100 g]
  timer: 30
  skill: [reduce]
  cue: يجف الماء وتبقى دغميرة ذهبية يطفو زيتها.
- do: ندهن الدجاجة بالزبدة ونحمّرها في فرن مسخَّن إلى 220 درجة 20 دقيقة، ونقدمها فوق الدغميرة مزينة باللوز.
  add: [butter 20 g or olive-oil 1 tbsp, almond 50 g optional (محمص)]
  timer: 20
  skill: [roast]
  cue: يصير الجلد ذهبيًا غامقًا.
