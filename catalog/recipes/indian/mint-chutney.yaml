title: تشاتني النعناع والكزبرة
aliases: [شطني أخضر, صلصة هندية خضراء, Green Mint Chutney]
about: الصلصة الخضراء التي ترافق المقليات والمشويات في شمال الهند.
course: sauce
serves: 6
minutes: {prep: 10}
equipment: [خلاط]
picture: sauce green
steps:
- do: نغسل الكزبرة الخضراء بسيقانها الطرية، ونقطف أوراق النعناع.
  add: [cilantro 80 g, mint 40 g]
- do: نطحنهما مع الفلفل الأخضر والزنجبيل وعصير الليمون والكمون والسكر والملح والماء المثلج، ونحفظه في الثلاجة.
  add: [green-chili 2, ginger 10 g, lemon-juice 2 tbsp, cumin 0.5 tsp, sugar 1 tsp, salt 0.75 tsp, water 4 tbsp]
  skill: [blend]
