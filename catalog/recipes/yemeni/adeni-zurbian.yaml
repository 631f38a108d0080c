title: زربيان عدني
aliases: [زربيان, زربيان لحم, Zurbian]
about: أرز الأعراس في عدن، يُكمر فوق لحم وبطاطس متبّلين بالزبادي والبصل المقلي.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 45, cook: 135, wait: 120}
picture: rice-platter orange
steps:
- do: نقلي البصل في الزيت على نار متوسطة 20 دقيقة، ونرفعه ونحتفظ بزيته.
  group: للحم
  add: [onion 4 (شرائح رفيعة), vegetable-oil 0.75 cup]
  timer: 20
  skill: [caramelise-onions]
  cue: يصير بنيًا ذهبيًا.
- do: نخلط اللحم بمعظم البصل والزبادي والثوم والزنجبيل والبهارات والملح، ونتركه في الثلاجة ساعتين.
  add: [bone-in-lamb 1.3 kg, yogurt 1 cup or coconut-yogurt, garlic 6, ginger 20 g, cumin 1 tbsp, coriander 1 tbsp, ground-cardamom 1 tsp, cinnamon 1 tsp, salt 2.5 tsp]
  wait: 120
  skill: [marinate]
- do: نطهو اللحم بتتبيلته مع الماء مغطى على نار هادئة 60 دقيقة.
  add: [water 2 cup]
  timer: 60
  skill: [braise]
  cue: يقارب اللحم النضج.
- do: نضيف البطاطس والكزبرة الخضراء ونطهو 20 دقيقة.
  add: [potato 3 (أنصاف), cilantro 0.5]
  timer: 20
  skill: [simmer]
  cue: يطرى اللحم وتثخن الصلصة.
- do: نسلق الأرز المغسول في ماء مغلي وفير مع الملح والهيل 7 دقائق ونصفيه.
  group: للأرز
  add: [basmati-rice 750 g, water, salt 2 tbsp, cardamom 6]
  timer: 7
  skill: [boil]
  cue: تلين الحبة ويبقى قلبها صلبًا.
- do: نفرد الأرز فوق اللحم، ونرش الزعفران وباقي البصل وبعض زيته والزبيب. نحكم الغطاء ونكمره على أهدأ نار 25 دقيقة.
  add: [saffron pinch (منقوع), raisin 50 g optional]
  timer: 25
  skill: [dum]
  cue: يتصاعد البخار وينضج الأرز.
