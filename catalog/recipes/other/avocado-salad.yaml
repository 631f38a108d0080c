title: سلطة الأفوكادو
aliases: [سلطة أفوكادو بالطماطم, سلطة الأفوكا, شلاضة لافوكا, Avocado Salad]
about: مكعبات أفوكادو مع الطماطم الكرزية والليمون، تُعد قبل الأكل مباشرة.
course: salad
serves: 4
minutes: {prep: 12}
picture: salad green
steps:
- do: ننصّف الطماطم الكرزية، ونقطع الخيار أنصاف دوائر والبصل الأحمر شرائح رفيعة.
  add: [cherry-tomato 250 g, cucumber 2, red-onion 0.5]
  skill: [chop]
- do: نقشر الأفوكادو ونقطعه مكعبات، ونسقيه فورًا بعصير الليمون كي لا يسودّ.
  add: [avocado 2 (ناضج متماسك), lemon-juice 2 tbsp]
- do: نجمع الكل مع الكزبرة الخضراء وزيت الزيتون والملح، ونقلّب برفق وننثر الفيتا.
  add: [cilantro 2 tbsp or parsley (مفرومة), olive-oil 2 tbsp, salt 0.5 tsp, feta 60 g optional]
  skill: [dress]
