title: أفوغاتو
aliases: [افوكاتو القهوة, آيس كريم بالإسبريسو, Affogato]
about: معناه الغريق، كرة مثلجات تغرق في إسبريسو ساخن.
course: sweet
serves: 2
minutes: {prep: 5, wait: 10}
picture: ice-cream cream
steps:
- do: نبرّد الكؤوس في الثلاجة 10 دقائق، ثم نضع فيها الآيس كريم.
  add: [ice-cream 160 g (فانيليا)]
  wait: 10
- do: نصب الإسبريسو فوقه على المائدة، ونبشر الشوكولاتة.
  add: [espresso 60 ml (ساخن), dark-chocolate 10 g optional]
  skill: [grate]
