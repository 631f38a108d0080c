title: شواء عماني
aliases: [الشواء العماني, شوا, مشوي التنور, Omani Shuwa]
about: لحم العيد في عمان، يُتبَّل بخل التمر ويُدفن ملفوفًا في تنور الحارة إلى اليوم التالي.
course: main
labels: [eid, guests]
serves: 8
minutes: {prep: 35, cook: 315, wait: 720}
equipment: [فرن]
picture: roast dark
steps:
- do: نحمّص الكمون والكزبرة والفلفل الأسود والهيل والقرنفل والفلفل المجفف 3 دقائق ثم نطحنها.
  add: [cumin-seed 2 tbsp, coriander-seed 2 tbsp, black-peppercorn 1 tbsp, cardamom 8, clove 6, dried-chili 4]
  timer: 3
  skill: [toast]
  cue: تفوح رائحتها.
- do: نعجنها بالثوم والخل ومعجون التمر والقرفة والزيت والملح.
  add: [garlic 10, date-vinegar 100 ml, date-paste 2 tbsp, cinnamon 2 tsp, vegetable-oil 3 tbsp, salt 4 tsp]
  skill: [pound]
- do: نشق اللحم وندعكه بالتتبيلة، ونتركه في الثلاجة 12 ساعة.
  add: [lamb-leg 2.5 kg]
  wait: 720
  skill: [marinate]
- do: نلفه بورق الموز ثم بورق الألمنيوم لفًا محكمًا، ونطهوه في قدر مغطى في فرن مسخَّن إلى 150 درجة 5 ساعات.
  add: [banana-leaf 4, foil 4]
  timer: 300
  skill: [sealed-roast]
  cue: يتهرأ اللحم وينفصل عن العظم.
- do: نكشفه ونسقيه من عصارته، ونحمّره على 230 درجة 10 دقائق.
  timer: 10
  skill: [broil]
  cue: تصير قشرته داكنة.
