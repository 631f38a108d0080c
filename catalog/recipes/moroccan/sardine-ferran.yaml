title: السردين المشرمل في الفرن
aliases: [لاطة السردين, Moroccan Baked Sardines]
about: صينية الأحياء الشعبية، يُصفّ سردينها فوق البطاطس والطماطم.
course: main
serves: 4
minutes: {prep: 25, cook: 45}
equipment: [فرن]
picture: tray-bake red
steps:
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون وزيت الزيتون.
  add: [cilantro 1 (مفرومة), garlic 5, paprika 1 tbsp, cumin 2 tsp, salt 1.5 tsp, lemon-juice 3 tbsp, olive-oil 4 tbsp]
- do: نقلّب البطاطس بثلث التتبيلة والماء في صينية، ونخبزها في فرن مسخَّن إلى 200 درجة 25 دقيقة.
  add: [potato 500 g (حلقات رفيعة), water 100 ml]
  timer: 25
  skill: [roast]
  cue: تكاد تلين.
- do: ندهن السردين بالباقي ونصفّه فوقها مع الطماطم والفلفل الحار، ونخبز 20 دقيقة.
  add: [sardine 800 g (منظف ومفتوح), tomato 2 (حلقات), green-chili 2]
  timer: 20
  cue: يبيضّ السمك وتتحمر أطرافه.
