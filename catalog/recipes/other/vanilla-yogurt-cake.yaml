title: كيكة الفانيليا بالزبادي
aliases: [كيكة الزبادي, كيكة فانيليا بدون غلوتين وبيض, كيكة بدون جلوتين, كيكة بدون بيض, Gluten-Free Eggless Vanilla Cake]
about: كيكة بيضاء للشاي وأعياد الميلاد. إن كان في خلطة الدقيق صمغ الزانثان فلا نزيد منه.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 15, cook: 35, wait: 45}
equipment: [فرن, قالب دائري 20 سم]
picture: cake cream
steps:
- do: نشغّل الفرن على 175 درجة، ونفرش قاع القالب وجوانبه بورق زبدة.
  add: [baking-paper]
- do: نخفق الزبادي والحليب والسكر والزيت والفانيليا حتى تختفي حبيبات السكر.
  add: [yogurt 200 g or coconut-yogurt or soy-yogurt, milk 80 ml or rice-milk, sugar 150 g, vegetable-oil 90 ml, vanilla 2 tsp]
  skill: [whisk]
- do: نمزج الدقيق وصمغ الزانثان والبيكنج باودر والبيكربونات والملح في وعاء آخر، ثم نضمها إلى السوائل.
  add: [gluten-free-flour 220 g, xanthan-gum 0.5 tsp (إن خلا منه الدقيق), gluten-free-baking-powder 1.5 tsp, baking-soda 0.5 tsp, salt 0.25 tsp]
  skill: [mix-batter]
  cue: خليط أملس ثقيل يسقط من الملعقة ببطء.
- do: نفرده في القالب، ونخبزه في الرف الأوسط على 175 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: يشقرّ الوجه ويخرج العود من المنتصف جافًا.
- do: ندع الكيكة تبرد 45 دقيقة قبل إخراجها، فلبّها يتماسك مع البرودة.
  wait: 45
