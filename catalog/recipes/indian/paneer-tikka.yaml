title: بانير تكا
aliases: [جبن هندي مشوي, Paneer Tikka]
about: أسياخ التنور النباتية، جبن لا يذوب مع البصل والفلفل في تتبيلة النانخة.
course: side
serves: 4
minutes: {prep: 20, cook: 14, wait: 60}
equipment: [فرن, أسياخ]
picture: skewers orange square
steps:
- do: نخفق الزبادي مع دقيق الحمص وزيت الخردل ومعجون الزنجبيل والثوم والبهارات والملح.
  add: [greek-yogurt 170 g or coconut-yogurt, chickpea-flour 1.5 tbsp, mustard-oil 2 tbsp, ginger-garlic-paste 1 tbsp, kashmiri-chili 2 tsp, ajwain 0.5 tsp, garam-masala 1 tsp, salt 1 tsp]
  skill: [whisk]
- do: نقلّب فيه البانير والفلفل الرومي والبصل برفق، ونبرّدها ساعة.
  add: [paneer 400 g or tofu (مكعبات كبيرة متماسكة), bell-pepper 2 (مربعات), red-onion 1 (مربعات)]
  wait: 60
  skill: [marinate]
- do: نشكّها بالتناوب في الأسياخ ونسندها على حافتي صينية.
  skill: [skewer]
- do: نشويها في الرف العلوي من فرن محمّى على 240 درجة 14 دقيقة ونقلبها مرة، ثم نعصر الليمون.
  add: [lemon 0.5]
  timer: 14
  skill: [roast]
  cue: تتحمّر الزوايا قبل أن يقسو الجبن.
