title: كاري الدجاج الهندي
aliases: [دجاج بالكاري, دجاج ماسالا, صالونة دجاج هندية, Indian Chicken Curry]
about: كاري البيوت في شمال الهند، مرقه خفيف وقوامه من البصل والطماطم وحدهما.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 55}
picture: curry brown
steps:
- do: نسخّن الزيت مع الكمون وورق الغار، ونشوّح البصل على نار متوسطة 12 دقيقة.
  add: [vegetable-oil 4 tbsp, cumin-seed 1 tsp, bay-leaf 2, onion 3 (مفروم)]
  timer: 12
  skill: [saute]
  cue: يصير البصل بنيًا فاتحًا.
- do: نضيف معجون الزنجبيل والثوم ثم البهارات والطماطم والملح، ونطبخ 8 دقائق.
  add: [ginger-garlic-paste 2 tbsp, coriander 1 tbsp, turmeric 0.5 tsp, kashmiri-chili 2 tsp, tomato 3 (مبشورة), salt 2 tsp]
  timer: 8
  skill: [reduce]
  cue: تصير الطماطم معجونًا لامعًا.
- do: نضيف الدجاج ونقلّبه على نار عالية 6 دقائق.
  add: [chicken-pieces 1 kg (بلا جلد)]
  timer: 6
  skill: [brown]
  cue: يبيضّ سطحه كله.
- do: نصب الماء الساخن ونغطي القدر على نار هادئة 25 دقيقة، ثم ننثر الغارام ماسالا والكزبرة الخضراء.
  add: [water 1.5 cup, garam-masala 1 tsp, cilantro 15 g]
  timer: 25
  skill: [simmer]
  cue: يطرى الدجاج وتخرج منه عصارة صافية.
