title: كاري ماسامان
aliases: [مسمان كاري, كاري المسلمين التايلندي, Massaman Curry]
about: كاري مسلمي تايلاند، دخله الهيل والقرفة مع تجار فارس والهند.
course: main
serves: 5
minutes: {prep: 20, cook: 125}
picture: curry brown
steps:
- do: نقلّب معجون الكاري الأحمر والبهارات في الزيت 3 دقائق.
  add: [red-curry-paste 4 tbsp, cumin 1 tsp, coriander 2 tsp, cardamom 5, cinnamon-stick 1, clove 3, vegetable-oil 2 tbsp]
  timer: 3
  cue: تفوح البهارات.
- do: نضيف اللحم وحليب جوز الهند والماء، ونطهو بغطاء موارب على نار هادئة 95 دقيقة.
  add: [stewing-beef 750 g, coconut-milk 600 ml, water 400 ml]
  timer: 95
  skill: [braise]
  cue: يكاد اللحم يطرى.
- do: نمرس التمر الهندي في الماء الساخن ونصفيه في القدر، ونضيف البطاطس والبصل والفول السوداني وصلصة السمك وسكر النخيل، ونكمل مغطى 25 دقيقة.
  add: [potato 3 (قطع كبيرة), onion 1 (أرباع), peanut 50 g optional, fish-sauce 2 tbsp or salt 1 tsp, palm-sugar 2 tbsp, tamarind 25 g, water 100 ml]
  timer: 25
  cue: تلين البطاطس ويطفو الدهن.
