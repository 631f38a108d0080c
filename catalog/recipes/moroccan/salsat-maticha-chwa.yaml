title: صلصة مطيشة الحارة للشواء
aliases: [لاصوص الحارة المغربية, Moroccan Tomato Sauce for Grills]
about: طماطم نيئة مبشورة بالكمون، يضعها الشوّاؤون وباعة السمك في صحن صغير للغمس.
course: sauce
serves: 4
minutes: {prep: 10}
picture: sauce red
steps:
- do: نشطر الطماطم ونبشرها ونرمي قشرها.
  add: [tomato 4 (ناضجة)]
  skill: [grate]
- do: نخلطها بالبصل والكزبرة الخضراء والهريسة والكمون والملح والخل وزيت الزيتون.
  add: [onion 0.25 (مفروم ناعمًا), cilantro 0.25 (مفرومة), harissa 2 tsp, cumin 1 tsp, salt 0.5 tsp, vinegar 2 tsp, olive-oil 1 tbsp]
