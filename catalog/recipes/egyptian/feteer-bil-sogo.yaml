title: فطير شرقي بالسجق
aliases: [فطيرة سجق, فطير حادق, Egyptian Sausage Feteer]
about: فطيرة الفطاطري المالحة، ورقة عجين تُطوى على السجق والجبن الرومي.
course: main
serves: 4
minutes: {prep: 50, cook: 40, wait: 60}
equipment: [فرن]
picture: pie golden square
steps:
- do: نعجن الدقيق والملح بالماء حتى يمط العجين، ونقسمه كرات ندهنها بالزيت ونريحها ساعة.
  group: للعجين
  add: [bread-flour 400 g, salt 0.75 tsp, water 250 ml, vegetable-oil 2 tbsp]
  wait: 60
  skill: [knead]
- do: نحمّر السجق في مقلاة 10 دقائق، ثم نخلطه بالفلفل الرومي والطماطم والزيتون.
  group: للحشو
  add: [sujuk 350 g (حلقات), green-bell-pepper 1 (مفروم), tomato 1 (مفرومة), black-olive 50 g]
  timer: 10
  skill: [brown]
  cue: السجق ناضج من الداخل.
- do: نمط كل كرة على سطح مدهون بالسمن حتى تشف، ونرشها منه.
  add: [ghee 80 g or vegetable-oil]
  skill: [stretch-dough]
- do: نضع في وسطها الجبن الرومي والموزاريلا والحشو، ونطوي الأطراف الأربعة وندهن الوجه بالبيض.
  add: [roumi 100 g (مبشور), mozzarella 150 g, egg 1 optional]
- do: نخبزها على صينية محمّاة مع الفرن على 250 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: تنتفخ وتظهر بقع بنية.
