title: تكا دجاج هندية
aliases: [تشكن تكا, مورغ تكا, Chicken Tikka]
about: قطع دجاج بلا عظم على الأسياخ، يثبّت دقيق الحمص المحمّص تتبيلتها فوق الجمر.
course: main
serves: 4
minutes: {prep: 25, cook: 18, wait: 240}
equipment: [شواية, أسياخ]
picture: skewers orange
steps:
- do: نقلّب دقيق الحمص في زيت الخردل على نار هادئة 3 دقائق ونتركه يبرد.
  add: [chickpea-flour 2 tbsp, mustard-oil 3 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: تفوح رائحته دون أن يغمق.
- do: نخلطه بالزبادي ومعجون الزنجبيل والثوم وعصير الليمون والبهارات والملح، ونغمر فيه الدجاج في الثلاجة 4 ساعات.
  add: [greek-yogurt 150 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, lemon-juice 2 tbsp, kashmiri-chili 1 tbsp, garam-masala 1 tsp, ajwain 0.5 tsp, salt 1.5 tsp, chicken-thigh 800 g (مكعبات بلا عظم)]
  wait: 240
  skill: [marinate]
- do: نشكّ الدجاج في الأسياخ بالتبادل مع البصل والفلفل الرومي دون تزاحم.
  add: [onion 1 (مربعات), green-bell-pepper 1 (مربعات)]
  skill: [skewer]
- do: نشوي الأسياخ على نار قوية 14 دقيقة مع التقليب، ثم نرش الشات ماسالا.
  add: [chaat-masala 1 tsp optional]
  timer: 14
  skill: [grill]
  cue: تتفحم الحواف قليلًا ولا أثر للون الوردي في الداخل.
