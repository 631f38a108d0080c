title: ران سكندري
aliases: [فخذ غنم هندي, ران, Sikandari Raan]
about: فخذ غنم كامل يُكمر في تتبيلته ساعات ثم يُحمّر، من أطباق عيد الأضحى في شمال الهند.
course: main
serves: 6
minutes: {prep: 30, cook: 225, wait: 740}
equipment: [فرن, صينية عميقة]
picture: roast brown
steps:
- do: ننزع غشاء الفخذ ونشقه شقوقًا عميقة، ونفركه بمعجون الزنجبيل والثوم والبابايا والخل والملح.
  add: [lamb-leg 2 kg, ginger-garlic-paste 4 tbsp, green-papaya 40 g (مبشورة), vinegar 3 tbsp, salt 3.5 tsp]
- do: نغطيه بالزبادي المخلوط بالبهارات، ونبرّده 12 ساعة.
  add: [greek-yogurt 250 g or coconut-yogurt, kashmiri-chili 1.5 tbsp, garam-masala 1 tbsp, cumin 2 tsp, saffron pinch]
  wait: 720
  skill: [marinate]
- do: نضعه في الصينية فوق البصل والقرفة والماء، ونغلقها بورق الزبدة ثم ورق الألمنيوم بإحكام، ونطهوه في فرن محمّى على 160 درجة 210 دقائق دون فتح.
  add: [onion 2 (حلقات), cinnamon-stick 2, water 1.5 cup, baking-paper 1, foil 2]
  timer: 210
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نكشفه وندهنه بالسمن، ونحمّره على 240 درجة 12 دقيقة.
  add: [ghee 3 tbsp or vegetable-oil]
  timer: 12
  skill: [roast]
  cue: تتكون قشرة داكنة.
- do: نريحه 20 دقيقة، ثم نقطعه ونسقيه من عصارة الصينية.
  wait: 20
