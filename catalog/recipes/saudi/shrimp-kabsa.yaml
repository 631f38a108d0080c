title: كبسة روبيان
aliases: [كبسة ربيان, كبسة جمبري, كبسة الروبيان الحمراء, Shrimp Kabsa]
about: كبسة حمراء بالطماطم واللومي، يُشوَّح روبيانها وحده ويعود إليها في آخرها فيبقى طريًا.
course: main
labels: [guests]
serves: 4
minutes: {prep: 20, cook: 45, wait: 20}
picture: rice-platter orange
steps:
- do: نغسل الأرز حتى يصفو ماؤه، وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 400 g]
  wait: 20
  skill: [soak]
- do: نتبّل الروبيان بالكمون والملح، ونشوّحه في الزيت في قدر على نار عالية 3 دقائق، ثم نرفعه ونبرّده في الثلاجة.
  add: [shrimp 600 g (مقشر ومنظف), cumin 1 tsp, salt 0.5 tsp, vegetable-oil 2 tbsp]
  timer: 3
  skill: [saute]
  cue: يتورد ويعتم لحمه.
- do: نقلّب البصل في الزيت في القدر نفسها على نار متوسطة 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الثوم والطماطم ومعجونها وبهارات الكبسة واللومي والفلفل الحار، ونطهو 6 دقائق.
  add: [garlic 4 (مهروس), tomato 3 (مفرومة), tomato-paste 1 tbsp, kabsa-spice 1 tbsp, dried-lime 2 (مثقوب), green-chili 1 optional]
  timer: 6
  skill: [reduce]
  cue: تثخن الكشنة ويظهر زيتها.
- do: نصب الماء مع الملح، وحين يغلي نضيف الأرز ونغطي ونطهو على أهدأ نار 17 دقيقة.
  add: [water 650 ml (ساخن), salt 1.5 tsp]
  timer: 17
  skill: [absorb-rice]
  cue: يتشرب الأرز الماء.
- do: نوزع الروبيان والكزبرة الخضراء فوق الأرز، ونغطي ونتركه على النار 5 دقائق.
  add: [cilantro 0.5 (مفرومة)]
  timer: 5
  cue: يسخن الروبيان حتى قلبه وتتفلفل الحبات.
