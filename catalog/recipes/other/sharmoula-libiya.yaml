title: شرمولة ليبية
aliases: [سلاطة شرمولة, سلطة ليبية, Libyan Sharmoula]
about: سلطة صيفية كثيرة العصارة يغمس فيها الليبيون خبز التنور على الشاطئ.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نفرم الطماطم ناعمًا ونهرسها قليلًا مع الملح.
  add: [tomato 5, salt 0.75 tsp]
- do: نضيف الخيار والبصل والفلفل الحار مفرومة دقيقًا.
  add: [cucumber 2, onion 1, green-chili 1]
  skill: [chop]
- do: نخلطها بزيت الزيتون وعصير الليمون والماء البارد والريحان.
  add: [olive-oil 4 tbsp, lemon-juice 1 tbsp, water 4 tbsp, dried-basil 1 tsp]
