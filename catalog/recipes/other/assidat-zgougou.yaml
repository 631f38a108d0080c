title: عصيدة الزقوقو
aliases: [عصيدة زقوقو, عصيدة المولد التونسية, Assidat Zgougou]
about: حلوى المولد في تونس، من بذور الصنوبر الحلبي تحت طبقة كريمة بيضاء.
course: sweet
serves: 8
minutes: {prep: 40, cook: 40, wait: 180}
equipment: [خلاط, مصفاة ناعمة]
picture: pudding dark
steps:
- do: نطحن الزقوقو مع الماء، ونصفيه بمصفاة ناعمة ونعصر ثفله.
  add: [aleppo-pine-seed 400 g (منقى ومحمص), water 1.5 l]
- do: نذيب فيه الدقيق ونحرّكه على نار متوسطة 25 دقيقة، ونضيف السكر حين يبدأ يثخن، ثم نصبه في زبديات.
  add: [flour 170 g or cornstarch 110 g, sugar 220 g]
  timer: 25
  skill: [thicken]
  cue: تترك الملعقة أثرًا فيه.
- do: نخفق الحليب والصفار والنشا والسكر، ونحرّكها على نار هادئة 10 دقائق ثم نضيف ماء الزهر.
  add: [milk 600 ml or rice-milk, egg-yolk 2 optional, cornstarch 45 g, sugar 80 g, orange-blossom-water 1 tbsp]
  timer: 10
  skill: [custard]
  cue: تثخن الكريمة وتظهر أول فقاعة.
- do: نصب الكريمة فوق العصيدة ونبرّدها 3 ساعات، ونزيّنها بالفستق واللوز.
  add: [pistachio 40 g optional, almond 40 g optional]
  wait: 180
