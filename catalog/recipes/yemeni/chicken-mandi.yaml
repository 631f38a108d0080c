title: مندي الدجاج
aliases: [مندي دجاج, Chicken Mandi]
about: دجاج يُشوى فوق الأرز فيسقيه من عصارته، ثم يُدخَّن بالفحم. طبق الولائم في حضرموت.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 25, cook: 80, wait: 80}
equipment: [فرن, صينية عميقة بشبك]
picture: rice-platter yellow
steps:
- do: ندهن الدجاج بالزيت والبهارات والملح، ونتركه في الثلاجة ساعة.
  group: للدجاج
  add: [chicken 1.2 kg (مقسوم نصفين), vegetable-oil 2 tbsp, cumin 2 tsp, coriander 2 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1.5 tsp]
  wait: 60
  skill: [marinate]
- do: نغسل الأرز حتى يصفو ماؤه، وننقعه 20 دقيقة ثم نصفيه.
  group: للأرز
  add: [basmati-rice 500 g]
  wait: 20
  skill: [soak]
- do: نشوّح البصل في السمن مع الهيل والقرفة والقرنفل واللومي على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), ghee 2 tbsp or vegetable-oil, cardamom 5, cinnamon-stick 1, clove 4, dried-lime 1]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضع الدجاج على شبك فوق صينية عميقة فيها البصل والماء والملح، ونغطيه بورق الألمنيوم ونشويه في فرن مسخّن مسبقًا على 200 درجة 35 دقيقة.
  add: [water 850 ml (ساخن), salt 2 tsp, foil 2]
  timer: 35
  skill: [roast]
  cue: تقطر عصارة الدجاج في الصينية.
- do: نضيف الأرز والزعفران إلى الصينية، ونعيد الدجاج فوقها ونحكم الغطاء ونخبز 25 دقيقة.
  add: [saffron pinch]
  timer: 25
  skill: [absorb-rice]
  cue: يتشرب الأرز السائل وتلين حبته.
- do: نخرج الأرز ونبقيه مغطى، ونحمّر الدجاج وحده مكشوفًا على 240 درجة 8 دقائق.
  timer: 8
  skill: [broil]
  cue: يتحمر الجلد وتبلغ حرارة الفخذ 74 درجة.
- do: نضع الدجاج على الأرز، وبجانبه جمرة فحم في وعاء معدني صغير. نقطر عليها الزيت ونغطي 4 دقائق قرب نافذة مفتوحة.
  group: للتدخين والتقديم
  add: [charcoal 1, vegetable-oil 1 tsp]
  timer: 4
  skill: [smoke]
  cue: تعلق رائحة الدخان بالأرز.
- do: نرفع الجمرة، ونغرف الأرز وفوقه الدجاج، وننثر اللوز.
  add: [almond 40 g optional (محمص)]
