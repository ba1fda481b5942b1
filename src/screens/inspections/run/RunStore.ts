import type {
  ChecklistItem,
  ChecklistTemplate,
  InspectionCreate,
  InspectionItemResult,
  InspectionResultInput,
  ItemResult,
} from '../../../api/generated';
import { countResults, listChecklistItems } from '../../../domain/checklists';
import type { LocalInspection } from '../../../redux/records/types';
import {
  createEmptyAnswer,
  toAnswer,
  toResultInput,
  validateAnswer,
  type Answer,
  type AnswerErrorCode,
} from './answer';

type SaveInspection = (input: InspectionCreate) => Promise<unknown>;

/**
 * The state of one inspection run. Inputs read it synchronously, each row subscribes to its own
 * answer, and every change is stored on the device at once, on its own.
 */
export class RunStore {
  readonly items: ChecklistItem[];
  /** The item that "Next unanswered" last scrolled to. */
  targetKey?: string;
  /** The cause of the last failed write, while any answer remains unstored. */
  storageError?: unknown;
  pendingWriteCount = 0;

  private readonly answers = new Map<string, Answer>();
  private readonly loadedResults = new WeakSet<InspectionItemResult>();
  private readonly editedKeys = new Set<string>();
  private readonly unstoredKeys = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private rejectedKeys = new Set<string>();
  /** "Next unanswered" searches from the item after this one. */
  private cursorKey?: string;

  /** Only the fields of `inspection` that never change are read after construction. */
  constructor(
    readonly inspection: LocalInspection,
    readonly template: ChecklistTemplate,
    private readonly saveInspection: SaveInspection,
  ) {
    this.items = listChecklistItems(template.sections);
    this.loadResults(inspection.results);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Adopts stored results, such as those from a second phone, except for items edited in this run. */
  loadResults(results: readonly InspectionItemResult[]): void {
    const newResults = results.filter(
      result => !this.editedKeys.has(result.item_key) && !this.loadedResults.has(result),
    );
    for (const result of newResults) {
      this.loadedResults.add(result);
      const answer = toAnswer(result, this.inspection.inspector_id);
      answer.isFindingOpen ||= this.getAnswer(result.item_key)?.isFindingOpen;
      this.answers.set(result.item_key, answer);
    }
    if (newResults.length > 0) {
      this.notifyListeners();
    }
  }

  getAnswer(itemKey: string): Answer | undefined {
    return this.answers.get(itemKey);
  }

  /** An error shows only for an item that an attempt to finish has rejected. */
  getVisibleError(item: ChecklistItem): AnswerErrorCode | undefined {
    return this.rejectedKeys.has(item.key)
      ? validateAnswer(item, this.getAnswer(item.key))
      : undefined;
  }

  countResults(items: readonly ChecklistItem[] = this.items): Record<ItemResult, number> {
    return countResults(items.map(item => this.getAnswer(item.key) ?? {}));
  }

  countAnswered(items: readonly ChecklistItem[] = this.items): number {
    return items.filter(item => this.isAnswered(item)).length;
  }

  updateAnswer(itemKey: string, update: (answer: Answer) => Answer): void {
    const answer = this.getAnswer(itemKey) ?? createEmptyAnswer(this.inspection.id, itemKey);
    this.answers.set(itemKey, { ...update(answer), colleagueId: undefined });
    this.editedKeys.add(itemKey);
    this.unstoredKeys.add(itemKey);
    this.cursorKey = itemKey;
    this.targetKey = undefined;
    void this.storeAnswers();
  }

  /** An attachment belongs to a stored result, so an item without one gets an empty result. */
  openFinding(itemKey: string): void {
    const answer = this.getAnswer(itemKey);
    if (answer) {
      this.answers.set(itemKey, { ...answer, isFindingOpen: true });
      this.notifyListeners();
    } else {
      this.updateAnswer(itemKey, emptyAnswer => ({ ...emptyAnswer, isFindingOpen: true }));
    }
  }

  /** Writes the changed answer, together with any whose earlier write failed. */
  async storeAnswers(): Promise<void> {
    const itemKeys = [...this.unstoredKeys];
    this.unstoredKeys.clear();
    this.pendingWriteCount += 1;
    this.notifyListeners();
    try {
      await this.saveResults('draft', itemKeys);
    } catch (error) {
      itemKeys.forEach(itemKey => this.unstoredKeys.add(itemKey));
      this.storageError = error;
    }
    if (this.unstoredKeys.size === 0) {
      this.storageError = undefined;
    }
    this.pendingWriteCount -= 1;
    this.notifyListeners();
  }

  /** Repeats this run's answers, in case one failed to store or its queued save was discarded. */
  submitInspection(): Promise<unknown> {
    return this.saveResults('submitted', [...this.editedKeys]);
  }

  /** Returns the first open item after the inspector's furthest own answer, if they have any. */
  findResumeItem(): ChecklistItem | undefined {
    const lastIndex = this.items
      .map(item => this.isAnswered(item) && !this.getAnswer(item.key)?.colleagueId)
      .lastIndexOf(true);
    return lastIndex < 0
      ? undefined
      : this.items.slice(lastIndex).find(item => !this.isAnswered(item));
  }

  /** Makes "Next unanswered" continue from the start of a section. */
  moveCursorToSection(sectionIndex: number): void {
    this.cursorKey = listChecklistItems(this.template.sections.slice(0, sectionIndex)).at(-1)?.key;
  }

  /** Marks and returns the next item without a result, wrapping around at the end. */
  targetNextUnanswered(): ChecklistItem | undefined {
    const startIndex = this.items.findIndex(item => item.key === this.cursorKey) + 1;
    const target = [...this.items.slice(startIndex), ...this.items.slice(0, startIndex)].find(
      item => !this.isAnswered(item),
    );
    this.cursorKey = target?.key;
    this.targetKey = target?.key;
    this.notifyListeners();
    return target;
  }

  /** Marks and returns the items that prevent submission, with incomplete answers before missing ones. */
  rejectInvalidItems(): ChecklistItem[] {
    const invalidItems = this.items.filter(item => validateAnswer(item, this.getAnswer(item.key)));
    this.rejectedKeys = new Set(invalidItems.map(item => item.key));
    this.notifyListeners();
    return [
      ...invalidItems.filter(item => this.isAnswered(item)),
      ...invalidItems.filter(item => !this.isAnswered(item)),
    ];
  }

  private isAnswered(item: ChecklistItem): boolean {
    return this.getAnswer(item.key)?.result !== undefined;
  }

  private saveResults(status: InspectionCreate['status'], itemKeys: string[]): Promise<unknown> {
    const { id, turbine_id, task_id, template_version_id, started_at } = this.inspection;
    const results = itemKeys.flatMap((itemKey): InspectionResultInput[] => {
      const answer = this.getAnswer(itemKey);
      return answer ? [toResultInput(itemKey, answer)] : [];
    });
    return this.saveInspection({
      id,
      turbine_id,
      task_id,
      template_version_id,
      started_at,
      status,
      results,
    });
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
