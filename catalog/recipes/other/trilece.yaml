title: تريليتشا
aliases: [تريليتشي, كيكة الحليب التركية, كيكة الحليب, Trilece]
about: كيكة مشبعة بالحليب تحت طبقة كراميل، وصلت إلى إسطنبول من البلقان.
course: sweet
serves: 12
minutes: {prep: 30, cook: 40, wait: 260}
equipment: [فرن, خفاقة كهربائية]
picture: cake brown square
steps:
- do: نخفق البيض والسكر والفانيليا حتى يتضاعف ثلاث مرات، ونقلّب فيه الدقيق والبيكنج باودر برفق.
  add: [egg 5, sugar 150 g, vanilla 1 tsp, flour 180 g, baking-powder 2 tsp]
  skill: [fold]
- do: نصبه في صينية مستطيلة دُهن قاعها بالزيت، ونخبزه في فرن مسخّن على 170 درجة 28 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 28
  cue: يرتد وسطه عند لمسه.
- do: نتركه 20 دقيقة، ثم نثقبه ونسقيه بالحليب والكريمة والحليب المكثف.
  add: [milk 600 ml, whipping-cream 200 ml, condensed-milk 150 g]
  wait: 20
- do: نذيب السكر حتى يصير كهرمانيًا، ونضيف الزبدة ثم الكريمة الدافئة بحذر ونحرّك، نحو 10 دقائق.
  add: [sugar 180 g, butter 30 g, whipping-cream 200 ml]
  timer: 10
  skill: [caramel]
  cue: تصير صلصة ملساء.
- do: نمدّها فاترة على الوجه، ونبرّد الكيكة 4 ساعات.
  wait: 240
