title: ديك رومي بأرز الخلطة
aliases: [ديك رومي محشي مصري, Egyptian Stuffed Turkey]
about: صدر مائدة العزائم الكبيرة، يُحشى أرزًا بنيًا بالكبد والمكسرات.
course: main
labels: [guests]
serves: 10
minutes: {prep: 60, cook: 260, wait: 505}
equipment: [فرن, صينية عميقة, ميزان حرارة]
picture: roast brown
steps:
- do: ندعك الديك الرومي بالبصل والثوم وعصير الليمون والملح والبهارات، ونتركه في الثلاجة 8 ساعات.
  add: [turkey 5 kg, onion 2 (مبشور), garlic 6 (مهروس), lemon-juice 5 tbsp, salt 2 tbsp, black-pepper 2 tsp, ground-cardamom 1 tsp]
  wait: 480
  skill: [marinate]
- do: نحمّر البصل والكبدة في السمن 15 دقيقة.
  group: للحشو والشوي
  add: [onion 2 (مفروم), chicken-liver 250 g (مقطعة), ghee 3 tbsp or vegetable-oil]
  timer: 15
  skill: [brown]
  cue: يصير البصل بنيًا.
- do: نضيف الأرز والماء والملح والقرفة ونغطيه 18 دقيقة، ثم نخلطه بالزبيب واللوز.
  add: [short-grain-rice 3 cup, water 3.75 cup, salt 2 tsp, cinnamon 1 tsp, raisin 80 g, almond 100 g optional (محمص)]
  timer: 18
  skill: [absorb-rice]
  cue: يجف الماء.
- do: نحشو الديك قبل دخوله الفرن مباشرة دون كبس ونخيطه، وندهنه بالزبدة تحت الجلد وفوقه. نحفظ ما فاض من الأرز في الثلاجة ونسخّنه للتقديم.
  add: [twine, butter 100 g or olive-oil 80 ml]
  skill: [stuff-whole]
- do: نضعه في الصينية مع الماء ونغطيه بورق الألمنيوم، ونشويه في فرن مسخّن مسبقًا على 175 درجة 195 دقيقة.
  add: [water 2 cup, foil 2]
  timer: 195
  skill: [roast]
  cue: يتحرك مفصل الفخذ بسهولة.
- do: نكشفه ونسقيه من مرقه، ونحمّره على 200 درجة 30 دقيقة.
  timer: 30
  cue: يبلغ الفخذ ووسط الحشو 74 درجة.
- do: نريحه 25 دقيقة، ثم ننزع الخيط ونخرج الحشو كله ونقطّعه.
  wait: 25
