title: الشاي الصحراوي بالعلك
aliases: [أتاي صحراوي, Sahrawi Tea]
about: شاي مركّز بالصمغ العربي، يُعد على الجمر ويُقدَّم في كؤوس نصفها رغوة.
course: drink
serves: 4
minutes: {prep: 10, cook: 12}
equipment: [برّاد]
picture: hot-drink brown
steps:
- do: نشطف الشاي الأخضر بماء مغلي، ثم نغليه مع الماء على نار هادئة جدًا 10 دقائق.
  add: [green-tea 2 tbsp, water 400 ml]
  timer: 10
  skill: [simmer]
  cue: يصير بلون العنبر الداكن.
- do: نضيف السكر والصمغ العربي ونعيده إلى النار دقيقتين.
  add: [sugar 3 tbsp, gum-arabic 0.5 tsp]
  timer: 2
  cue: يذوب السكر.
- do: ننقل قليلًا منه بين الكؤوس من علوّ حتى تتكون الرغوة، ثم نصب الشاي فوقها.
