title: تشاتني الثوم الراجستاني
aliases: [شطني الثوم, Rajasthani Garlic Chutney]
about: معجون أحمر شديد الحرارة، يؤكل في قرى راجستان مع خبز الدخن.
course: sauce
serves: 10
minutes: {prep: 15, cook: 12, wait: 30}
equipment: [خلاط]
picture: sauce red
steps:
- do: ننقع الفلفل المجفف في الماء الساخن 30 دقيقة.
  add: [dried-chili 10, water 0.5 cup]
  wait: 30
  skill: [soak]
- do: نطحنه بمائه مع الثوم والفلفل الكشميري ومسحوق المانجو والملح.
  add: [garlic 25, kashmiri-chili 1 tbsp, amchur 2 tsp, salt 1 tsp]
  skill: [blend]
- do: نسخّن الزيت مع الكمون، ونطبخ المعجون على نار هادئة 12 دقيقة. نحفظه في الثلاجة ويؤكل خلال 4 أيام.
  add: [vegetable-oil 4 tbsp, cumin-seed 1 tsp]
  timer: 12
  cue: تزول حدة الثوم النيء.
