title: مكدوس
aliases: [مكدوس باذنجان, مكدوس بالجوز, Makdous]
about: عماد المونة السورية في أيلول، باذنجان محشو بالجوز والفليفلة ومغمور بالزيت.
course: side
serves: 16
minutes: {prep: 60, cook: 12, wait: 12960}
equipment: [مرطبان معقم]
picture: pickles purple oval
steps:
- do: نسلق الباذنجان في الماء تحت ثقل 12 دقيقة ثم نبرّده.
  add: [baby-eggplant 2 kg, water]
  timer: 12
  skill: [boil]
  cue: يلين دون أن يتهرّى.
- do: ننزع الأقماع، ونشق كل حبة من جنبها ونفرك داخلها بالملح، ونكبسها في مصفاة تحت ثقل في الثلاجة 48 ساعة.
  add: [salt 5 tbsp]
  wait: 2880
  skill: [drain]
- do: نخلط الجوز بمعجون الفلفل والثوم والخل، ونحشو الحبات.
  add: [walnut 220 g or sunflower-seed (مجروش), pepper-paste 150 g, garlic 6 (مهروس), vinegar 4 tbsp]
  skill: [stuff]
- do: نرصّها في المرطبان ونغمرها بزيت الزيتون، ونتركها في الثلاجة 7 أيام، ولا نحفظها خارجها أبدًا، ونجمّد ما لن يؤكل خلال أسبوع بعدها.
  add: [olive-oil 750 ml]
  wait: 10080
