title: صوص الباربكيو
aliases: [صوص باربيكيو, صلصة الباربكيو, صلصة الشواء, Barbecue Sauce, BBQ Sauce]
about: صوص داكن حلو مدخّن، للتغميس ولتلميع المشاوي في آخر شيّها.
course: sauce
serves: 10
minutes: {prep: 5, cook: 15}
picture: sauce dark
steps:
- do: نخفق في قدر الكاتشب والسكر البني والدبس والخل والماء.
  add: [ketchup 1 cup, brown-sugar 3 tbsp, molasses 2 tbsp or date-molasses, apple-vinegar 4 tbsp, water 80 ml]
  skill: [whisk]
- do: نضيف البابريكا المدخنة والخردل وبودرة الثوم والفلفل الأسود وصلصة الصويا.
  add: [smoked-paprika 2 tsp, mustard 2 tsp, garlic-powder 1 tsp, black-pepper 0.5 tsp, soy-sauce 1 tbsp optional]
- do: نتركه يغلي برفق على نار هادئة 15 دقيقة مع التحريك.
  timer: 15
  skill: [reduce]
  cue: يغمق ويلمع ويعلق بالملعقة.
- do: نحفظه في برطمان في الثلاجة حتى أسبوعين، ونأخذ منه للشواء في صحن مستقل.
