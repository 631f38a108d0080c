title: عروسة لبنة
aliases: [سندويش لبنة, Labneh Wrap]
about: لفافة المدرسة في لبنان وسوريا، لبنة وزيتون ونعناع في خبز رقيق.
course: breakfast
labels: [kids]
serves: 2
minutes: {prep: 8}
picture: wrap white
steps:
- do: نمدّ اللبنة على خبز الصاج ونسقيها بزيت الزيتون.
  add: [saj-bread 2 or pita, labneh 6 tbsp or vegan-cream-cheese, olive-oil 1 tbsp]
- do: نصفّ فوقها شرائح الخيار والطماطم والزيتون وأوراق النعناع.
  add: [cucumber 1, tomato 1, black-olive 8 (بلا نوى), mint 0.25]
  skill: [chop]
- do: نلفها بإحكام ونقطعها نصفين.
