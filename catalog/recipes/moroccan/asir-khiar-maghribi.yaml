title: عصير الخيار والحامض
aliases: [عصير الخيار المغربي, Moroccan Cucumber Lemon Juice]
about: عصير أخضر خفيف يُحضَّر لإفطار رمضان حين يأتي في الصيف.
course: drink
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نخلط الخيار مع عصير الليمون والسكر والنعناع والماء البارد.
  add: [cucumber 400 g (مقشر), lemon-juice 5 tbsp, sugar 4 tbsp, mint 0.25, water 700 ml]
  skill: [blend]
- do: نصفيه ونقدمه مع الثلج.
  add: [ice 8]
