title: سلطة الملفوف بالنعناع
aliases: [سلطة ملفوف لبنانية, Salatet Malfouf]
about: ملفوف بالثوم والليمون، وهو رفيق المجدرة في لبنان.
course: salad
serves: 4
minutes: {prep: 12, wait: 10}
picture: salad green
steps:
- do: نفرم الملفوف شرائح رفيعة جدًا ونفركه بالملح، ونتركه 10 دقائق.
  add: [cabbage 500 g, salt 0.75 tsp]
  wait: 10
  skill: [chop]
- do: نخفق عصير الليمون وزيت الزيتون والثوم والنعناع المجفف.
  add: [lemon-juice 4 tbsp, olive-oil 4 tbsp, garlic 1 (مهروس), dried-mint 2 tsp]
  skill: [whisk]
- do: نقلّب الملفوف بالتتبيلة مع مكعبات الطماطم.
  add: [tomato 2]
  skill: [dress]
