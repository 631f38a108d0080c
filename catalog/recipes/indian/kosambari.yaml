title: كوسامباري
aliases: [سلطة الماش والخيار, Kosambari]
about: سلطة أعراس كارناتاكا، يدخلها الماش المقشور طريًا مع الخيار وجوز الهند.
course: salad
serves: 4
minutes: {prep: 15, cook: 9, wait: 120}
picture: salad yellow
steps:
- do: نغسل الماش وننقعه ساعتين.
  add: [moong-dal 100 g]
  wait: 120
  skill: [soak]
- do: نسلقه 7 دقائق ثم نبرّده بالماء ونصفيه.
  timer: 7
  skill: [blanch]
  cue: تُهرس الحبة بسهولة وتحتفظ بشكلها.
- do: نخلطه بالخيار والجزر وجوز الهند والفلفل الأخضر وعصير الليمون والملح.
  add: [cucumber 2 (مفروم), carrot 1 (مبشور), coconut 40 g (مبشور), green-chili 1, lemon-juice 2 tbsp, salt 0.75 tsp]
- do: نفرقع بذور الخردل مع ورق الكاري في الزيت دقيقة ونصبها فوقه.
  add: [mustard-seed 0.5 tsp, curry-leaf 8, vegetable-oil 2 tsp]
  timer: 1
  skill: [tasha]
  cue: تهدأ الفرقعة.
