title: مدفون الدجاج
aliases: [مدفون دجاج, دجاج مدفون, مدفون فراخ, مدفون دياي, مدفون دجاج بالقصدير, Chicken Madfoon]
about: دجاج بتتبيلة حمراء ينضج ملفوفًا في بخاره، ثم يُطبخ الأرز بعصارته. الفرن هنا بدل حفرة الجمر.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 105, wait: 120}
equipment: [فرن, صينية عميقة]
picture: rice-platter red
steps:
- do: نشق الدجاج شقوقًا عميقة، ونفركه بمعجون الطماطم والثوم والحوائج والبابريكا وعصير الليمون والزيت والملح، ونبرّده مغطى ساعتين.
  group: للدجاج
  add: [chicken 1.2 kg (أرباع), tomato-paste 2 tbsp, garlic 5 (مهروس), hawaij 1.5 tbsp, paprika 2 tsp, lemon-juice 2 tbsp, vegetable-oil 2 tbsp, salt 1.5 tsp]
  wait: 120
  skill: [marinate]
- do: نبطّن الصينية بورق الألمنيوم وفوقه ورق الزبدة، ونفرش البصل والبطاطس والفلفل الحار ثم الدجاج، ونطوي الورق عليه طيًا لا يخرج منه بخار.
  add: [foil 2, baking-paper 2, onion 1 (حلقات), potato 2 (أرباع), green-chili 2 optional]
- do: نطهوه في فرن مسخّن على 190 درجة 75 دقيقة، ثم نفتح اللفافة بعيدًا عن الوجه.
  timer: 75
  skill: [roast]
  cue: يبلغ أسمك الفخذ 74 درجة وينفصل عن العظم بسهولة.
- do: بينما الدجاج في الفرن نغسل الأرز وننقعه 20 دقيقة ونصفيه.
  group: للأرز
  add: [basmati-rice 450 g]
  wait: 20
  skill: [soak]
- do: نغرف عصارة الدجاج إلى قدر ونغلق اللفافة ليبقى ساخنًا. نضيف الأرز والسمن والهيل واللومي والملح، ومن الماء الساخن ما يعلو الأرز 1 سم، وحين يغلي نطهوه مغطى على نار هادئة 18 دقيقة.
  add: [water 500 ml, ghee 1 tbsp or vegetable-oil, cardamom 4, dried-lime 1 (مثقوب), salt 1 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: تظهر ثقوب على وجه الأرز وتلين حبته.
- do: نكشف الدجاج ونزيل ورق الزبدة، ونضعه تحت الشواية 5 دقائق، ثم نقدمه مع البطاطس فوق الأرز.
  timer: 5
  skill: [broil]
  cue: يجف الجلد وتغمق حمرته.
