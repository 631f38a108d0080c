title: عرسية
aliases: [عرسية عمانية, عرسية العيد, Arsiya]
about: أرز ودجاج مضروبان يُفطر عليهما العمانيون صباح العيد مع صلصة الترشة.
course: main
labels: [eid]
serves: 6
minutes: {prep: 25, cook: 125}
equipment: [مضرب هريس]
picture: porridge white
steps:
- do: نسلق الدجاج في الماء مع الهيل والقرفة والملح في قدر مغطاة 35 دقيقة، ثم نفتته.
  group: للعرسية
  add: [chicken-thigh 800 g (بلا عظم ولا جلد), water 2.25 l, cardamom 6, cinnamon-stick 1, salt 1 tbsp]
  timer: 35
  skill: [boil]
  cue: الدجاج ناضج من الداخل.
- do: نعيده إلى المرق المصفى مع الأرز والفلفل الأسود، ونطهو تحت الغطاء على نار هادئة 60 دقيقة، ونحرك القاع أحيانًا ونزيد ماء ساخنًا إن جف.
  add: [basmati-rice 450 g, black-pepper 1 tsp]
  timer: 60
  skill: [simmer]
  cue: يتهرأ الأرز.
- do: نضربه مع السمن على النار 12 دقيقة.
  add: [ghee 4 tbsp or vegetable-oil]
  timer: 12
  skill: [beat-porridge]
  cue: يصير أملس يمط.
- do: نغلي الزبيب والتمر الهندي والدبس والكمون والماء 15 دقيقة، ونقدمها بجانبه.
  group: للترشة
  add: [raisin 80 g, tamarind 30 g (منقوع ومصفى), date-molasses 2 tbsp, cumin 0.5 tsp, water 1.5 cup]
  timer: 15
  skill: [reduce]
  cue: تثخن.
