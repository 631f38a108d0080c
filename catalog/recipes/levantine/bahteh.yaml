title: بحتة
aliases: [بحتة بالسمن البلدي, Bahteh]
about: أرز بحليب الغنم من ريف الأردن وفلسطين، يؤكل ساخنًا وفي وسطه سمن.
course: sweet
serves: 6
minutes: {prep: 5, cook: 50}
picture: porridge white
steps:
- do: نغسل الأرز ونطهوه في الماء مع الملح 12 دقيقة.
  add: [short-grain-rice 200 g, water 2 cup, salt pinch]
  timer: 12
  skill: [simmer]
  cue: يتشرب الماء.
- do: نضيف الحليب، ونطهو على نار هادئة 35 دقيقة مع التحريك.
  add: [milk 1.1 l or oat-milk or rice-milk]
  timer: 35
  cue: يصير كثيفًا تقف فيه الملعقة.
- do: نمدّه في صحن ونحفر وسطه للسمن، ونرشّ السكر على وجهه.
  add: [ghee 4 tbsp or vegan-butter, sugar 6 tbsp]
