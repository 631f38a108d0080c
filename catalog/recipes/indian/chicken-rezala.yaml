title: دجاج ريزالا
aliases: [ريزالا, Chicken Rezala]
about: كاري أبيض رقيق من مطاعم كلكتا المغولية، يطفو عليه الفلفل المجفف صحيحًا.
course: main
serves: 4
minutes: {prep: 20, cook: 45, wait: 60}
equipment: [خلاط]
picture: curry white
steps:
- do: نطحن البصل مع الزبادي ومعجون الزنجبيل والثوم والفلفل الأبيض والملح، ونتبّل به الدجاج في الثلاجة ساعة.
  add: [onion 2, yogurt 250 g or coconut-yogurt, ginger-garlic-paste 1.5 tbsp, white-pepper 1 tsp, salt 2 tsp, chicken-pieces 1 kg]
  wait: 60
  skill: [blend, marinate]
- do: نسخّن السمن مع البهارات الصحيحة، ونقلّب الدجاج دون تتبيلته على نار متوسطة 6 دقائق.
  add: [ghee 4 tbsp or vegetable-oil, dried-chili 4, cardamom 5, clove 4, bay-leaf 2]
  timer: 6
  cue: يبيضّ دون أن يتحمّر.
- do: نضيف التتبيلة ونحرّك حتى تغلي، ثم نغطي على نار هادئة 28 دقيقة.
  timer: 28
  skill: [cook-yogurt]
  cue: تخرج من الدجاج عصارة صافية.
- do: نطحن الكاجو مع الماء ونضيفه مع السكر وماء الكادي، ونطهو 7 دقائق.
  add: [cashew 40 g or melon-seed, water 1 cup, sugar 1 tsp, kewra-water 1 tsp]
  timer: 7
  skill: [simmer]
  cue: يطفو السمن على مرق أبيض.
