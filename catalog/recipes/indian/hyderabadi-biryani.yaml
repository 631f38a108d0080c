title: برياني حيدر آبادي
aliases: [برياني لحم هندي, دم برياني, Hyderabadi Biryani]
about: يوضع لحمه نيئًا تحت الأرز وينضجان معًا في قدر مختومة بالعجين.
course: main
labels: [guests]
serves: 6
minutes: {prep: 50, cook: 105, wait: 405}
equipment: [قدر ثقيلة, صاج]
picture: rice-platter orange
steps:
- do: نقلي البصل في الزيت على نار متوسطة 20 دقيقة، ونفرده ليقرمش ونحتفظ بزيته.
  group: للحم
  add: [onion 4 (شرائح رفيعة), vegetable-oil 150 ml]
  timer: 20
  skill: [caramelise-onions]
  cue: يصير بنيًا ذهبيًا.
- do: نخلط اللحم بثلثي البصل ونصف زيته والزبادي والبابايا ومعجون الزنجبيل والثوم والنعناع وعصير الليمون والبهارات والملح، ونبرّده 6 ساعات.
  add: [bone-in-lamb 1 kg (قطع صغيرة), yogurt 300 g or coconut-yogurt, green-papaya 50 g (مهروسة), ginger-garlic-paste 3 tbsp, mint 30 g, lemon-juice 3 tbsp, biryani-spice 1.5 tbsp, kashmiri-chili 1 tbsp, salt 2 tsp]
  wait: 360
  skill: [marinate]
- do: نغسل الأرز وننقعه 30 دقيقة، ونخرج اللحم من الثلاجة في أثنائها.
  group: للأرز
  add: [basmati-rice 600 g]
  wait: 30
  skill: [soak]
- do: نسلق الأرز في ماء وفير يغلي مع الملح والهيل والقرنفل 4 دقائق ونصفيه.
  add: [salt (لماء السلق), cardamom 6, clove 5]
  timer: 4
  skill: [boil]
  cue: تطول الحبة ويبقى قلبها صلبًا.
- do: نفرد اللحم في قاع القدر وفوقه الأرز، ثم باقي البصل والسمن والزعفران المنقوع في الماء الساخن.
  add: [ghee 4 tbsp or vegetable-oil, saffron pinch, water 0.5 cup]
  skill: [layer]
- do: نعجن الدقيق بقليل من الماء ونختم به الغطاء، أو نحكمه بورق الألمنيوم، ونضع القدر على نار متوسطة عالية 12 دقيقة.
  add: [flour 150 g or foil 2 (لختم القدر)]
  timer: 12
  cue: يتسرب البخار من الحافة.
- do: نضع الصاج تحت القدر ونتركها مغلقة على نار هادئة 60 دقيقة.
  timer: 60
  skill: [dum, sealed-roast]
  cue: تفوح الرائحة، وعند الفتح ينفصل اللحم عن العظم.
- do: نريح القدر 15 دقيقة، ثم نغرف من القاع إلى الأعلى.
  wait: 15
