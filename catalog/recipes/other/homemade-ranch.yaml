title: صوص الرانش
aliases: [رانش, صلصة الرانش, Ranch Dressing]
about: صوص بارد بالأعشاب والثوم، للسلطة ولتغميس المقليات.
course: sauce
serves: 8
minutes: {prep: 8, wait: 30}
picture: sauce white
steps:
- do: نخفق المايونيز والزبادي وعصير الليمون، ونخففه بالماء.
  add: [mayonnaise 120 g or vegan-mayonnaise, yogurt 120 g or soy-yogurt, lemon-juice 2 tsp, water 2 tbsp]
  skill: [whisk]
- do: نضيف الشبت والبقدونس وبودرة الثوم وبودرة البصل والفلفل الأسود والملح.
  add: [dill 1 tbsp (مفروم), parsley 1 tbsp (مفروم), garlic-powder 0.5 tsp, onion-powder 0.5 tsp, black-pepper 0.25 tsp, salt 0.25 tsp]
- do: نبرّده 30 دقيقة لتمتزج النكهات. يبقى مغلقًا في الثلاجة 4 أيام.
  wait: 30
