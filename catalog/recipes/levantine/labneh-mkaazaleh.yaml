title: لبنة مدحبرة
aliases: [كرات اللبنة بالزيت, لبنة مكعزلة, Labneh Balls]
about: لبنة مجففة تُكوَّر وتُغمر بالزيت، من مونة القرى.
course: breakfast
serves: 10
minutes: {prep: 25, wait: 3600}
equipment: [مرطبان معقم]
picture: pickles white ball
steps:
- do: نخلط اللبنة بالملح، ونصرّها في الشاش تحت ثقل في الثلاجة 48 ساعة.
  add: [labneh 1 kg, salt 1 tsp, cheesecloth 1]
  wait: 2880
  skill: [drain]
- do: نكوّرها بحجم الجوزة، ونتركها على فوطة في الثلاجة 12 ساعة.
  wait: 720
  skill: [shape-balls]
- do: ندحرج بعضها في النعناع المجفف وبعضها في الفلفل الحلبي.
  add: [dried-mint 2 tbsp, aleppo-pepper 1 tbsp]
- do: نصفّها في المرطبان ونغمرها بزيت الزيتون، ونحفظها في الثلاجة، وتؤكل خلال أسبوعين.
  add: [olive-oil 400 ml]
