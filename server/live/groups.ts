/** Members by key. An empty group takes no memory. */
export class Groups<Member> {
  private readonly groups = new Map<string, Set<Member>>();

  add(key: string, member: Member): void {
    this.groups.set(
      key,
      (this.groups.get(key) ?? new Set<Member>()).add(member),
    );
  }

  remove(key: string, member: Member): void {
    const group = this.groups.get(key);
    if (group?.delete(member) && group.size === 0) this.groups.delete(key);
  }

  of(key: string): Member[] {
    return [...(this.groups.get(key) ?? [])];
  }
}
