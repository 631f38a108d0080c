title: تشانا ماسالا
aliases: [حمص هندي, شانا مسالا, تشولي, Chana Masala]
about: حمص بنجابي في صلصة داكنة، حموضته من مسحوق المانجو المجفف.
course: main
serves: 4
minutes: {prep: 15, cook: 40}
picture: beans brown
steps:
- do: نشوّح البصل مع الكمون والهيل الأسود في الزيت 10 دقائق.
  add: [onion 2 (مفروم), cumin-seed 1 tsp, black-cardamom 1, vegetable-oil 3 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير بنيًا.
- do: نضيف معجون الزنجبيل والثوم والطماطم والبهارات والملح، ونسبّك 8 دقائق.
  add: [ginger-garlic-paste 1.5 tbsp, tomato 3 (مبشورة), coriander 1 tbsp, kashmiri-chili 1.5 tsp, turmeric 0.25 tsp, salt 1 tsp]
  timer: 8
  skill: [reduce]
  cue: يجف ماء الطماطم.
- do: نضيف الحمص والماء ونطهو بغطاء موارب على نار هادئة 20 دقيقة، ونهرس بعض الحبات.
  add: [cooked-chickpea 700 g (مصفى), water 1.75 cup]
  timer: 20
  skill: [simmer]
  cue: تثخن الصلصة.
- do: نقلّب مسحوق المانجو والغارام ماسالا، ونزين بالزنجبيل والكزبرة الخضراء.
  add: [amchur 1.5 tsp, garam-masala 1 tsp, ginger 10 g (أعواد), cilantro 15 g]
